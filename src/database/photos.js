import { IN_ID_LIST, insertRow, updateRow } from './statements';
import { clearPendingFileDeletions } from './pendingFileDeletions';

const PHOTO_TABLE = {
  name: 'Photo',
  columns: ['id', 'assetId', 'filePath', 'caption', 'purpose', 'takenAt'],
};

/** Call inside a transaction: it also cancels the pending deletion of the photo's file. */
export function insertPhoto(database, photo) {
  insertRow(database, PHOTO_TABLE, photo);
  clearPendingFileDeletions(database, [photo.filePath]);
}

export function updatePhoto(database, photoId, changes) {
  updateRow(database, PHOTO_TABLE, photoId, changes);
}

export function deletePhotoRow(database, photoId) {
  database.execute('DELETE FROM Photo WHERE id = ?', [photoId]);
}

/** Returns the photos of assetIds in the order of entry. */
export function listPhotos(database, assetIds) {
  return database.execute(
    `SELECT * FROM Photo WHERE assetId ${IN_ID_LIST} ORDER BY rowid`,
    [JSON.stringify(assetIds)],
  );
}

/** Returns the photos of a notice's assets, by asset name. */
export function listNoticePhotos(database, noticeId) {
  return database.execute(
    `SELECT Photo.*, Asset.name AS assetName
     FROM Photo JOIN Asset ON Asset.id = Photo.assetId
     WHERE Asset.noticeId = ? ORDER BY Asset.searchText, Photo.rowid`,
    [noticeId],
  );
}
