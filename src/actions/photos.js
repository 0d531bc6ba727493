import { queueFileDeletions } from '../database/pendingFileDeletions';
import {
  deletePhotoRow,
  insertPhoto,
  listPhotos,
  updatePhoto,
} from '../database/photos';
import { MAX_PHOTOS_PER_ASSET } from '../domain/photos';
import { parsePhotoFormValues } from '../domain/schemas/photo';
import { ignoreRejection } from '../utils/ignoreRejection';
import { writeRecords } from './context';
import { assertFeatureAvailable } from './featureAccess';
import { copyPhotoFile, deletePendingFiles } from './photoFiles';

// A draft photo has a file in app storage but no Photo row yet.

/**
 * Resolves to { status: 'picked', draftPhoto }, or to { status } with
 * cancelled, denied, unavailable, failed or copy_failed.
 */
export async function pickDraftPhoto({ services }, source) {
  const { imagePicker, clock } = services;
  const { status, path } = await imagePicker
    .pickImage(source)
    .catch(() => ({ status: 'failed' }));
  if (status !== 'picked') {
    return { status };
  }
  try {
    const file = await copyPhotoFile(services, path);
    return {
      status,
      draftPhoto: { ...file, takenAt: clock.getNow().toISOString() },
    };
  } catch {
    return { status: 'copy_failed' };
  } finally {
    // The system purges these files too, so a failure needs no report.
    await ignoreRejection(imagePicker.deleteTemporaryFiles());
  }
}

/** Deletes the files of the drafts that were not saved. */
export function discardDraftPhotos({ services }, draftPhotos) {
  return deletePendingFiles(
    services,
    draftPhotos.map(photo => photo.filePath),
  );
}

/** Call inside a transaction. */
export function insertDraftPhotos(context, assetId, draftPhotos) {
  if (draftPhotos.length === 0) {
    return;
  }
  assertFeatureAvailable(context, 'addPhoto');
  const { database } = context.services;
  const photoCount =
    listPhotos(database, [assetId]).length + draftPhotos.length;
  if (photoCount > MAX_PHOTOS_PER_ASSET) {
    throw new Error(
      `photoCount must be at most ${MAX_PHOTOS_PER_ASSET}, received ${photoCount}`,
    );
  }
  draftPhotos.forEach(photo => insertPhoto(database, { ...photo, assetId }));
}

export function addPhoto(context, assetId, draftPhoto) {
  writeRecords(context, () =>
    insertDraftPhotos(context, assetId, [draftPhoto]),
  );
}

export function editPhoto(context, photoId, formValues) {
  const fields = parsePhotoFormValues(formValues);
  writeRecords(context, database => updatePhoto(database, photoId, fields));
}

export function deletePhoto(context, { id, filePath }) {
  writeRecords(context, database => {
    queueFileDeletions(database, [filePath]);
    deletePhotoRow(database, id);
  });
  deletePendingFiles(context.services, [filePath]);
}
