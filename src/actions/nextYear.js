import { insertAssetCopies, listAssetIds } from '../database/assets';
import { insertFlags, listFlags } from '../database/flags';
import { insertPhoto, listPhotos } from '../database/photos';
import { resolvePhotoPath } from '../domain/photos';
import { parseNoticeFormValues } from '../domain/schemas/notice';
import { createId } from '../utils/createId';
import { writeRecords } from './context';
import { syncDevice } from './deviceSync';
import { assertFeatureAvailable } from './featureAccess';
import { insertNoticeWithReminders } from './notices';
import { copyPhotoFile, deletePendingFiles } from './photoFiles';

/** Returns the records of sourceNoticeId that the user's choices carry over. */
function listRecordsToCopy(
  database,
  sourceNoticeId,
  { includeDisposed, includeFlags },
) {
  const assetIds = listAssetIds(database, {
    noticeId: sourceNoticeId,
    excludedStatus: includeDisposed ? null : 'disposed_ghost',
  });
  if (!includeFlags) {
    return { assetIds, flags: [], photos: [] };
  }
  const assetIdSet = new Set(assetIds);
  const flags = listFlags(database, { noticeId: sourceNoticeId }).filter(
    ({ assetId }) => assetId === null || assetIdSet.has(assetId),
  );
  const photos = listPhotos(
    database,
    flags.map(({ assetId }) => assetId),
  );
  return { assetIds, flags, photos };
}

function insertCopies(context, fields, { assetIds, flags, photoCopies }) {
  return writeRecords(context, (database, createdAt) => {
    const noticeId = insertNoticeWithReminders(context, fields, createdAt);
    const copyIdBySourceId = new Map(assetIds.map(id => [id, createId()]));
    insertAssetCopies(database, copyIdBySourceId, { noticeId, createdAt });
    const flagCopies = flags.map(flag => ({
      ...flag,
      id: createId(),
      noticeId,
      assetId: copyIdBySourceId.get(flag.assetId) ?? null,
      createdAt,
    }));
    insertFlags(database, flagCopies);
    for (const photo of photoCopies) {
      insertPhoto(database, {
        ...photo,
        assetId: copyIdBySourceId.get(photo.assetId),
      });
    }
    return noticeId;
  });
}

/**
 * Copies the photo files first and then inserts every row in one transaction,
 * so an interruption leaves no partial notice. Returns the new notice's id.
 */
export async function startNextYear(context, sourceNoticeId, formValues) {
  const { services, store } = context;
  const { database, fileSystem } = services;
  const fields = parseNoticeFormValues(formValues, store.getState().today);
  assertFeatureAvailable(context, 'nextYear');
  const { assetIds, flags, photos } = listRecordsToCopy(
    database,
    sourceNoticeId,
    formValues,
  );

  const photoCopies = [];
  try {
    for (const photo of photos) {
      const sourcePath = resolvePhotoPath(
        fileSystem.documentDirectory,
        photo.filePath,
      );
      // A restore can bring a Photo row without its file.
      if (await fileSystem.getFileSize(sourcePath)) {
        photoCopies.push({
          ...photo,
          ...(await copyPhotoFile(services, sourcePath)),
        });
      }
    }
    const noticeId = insertCopies(context, fields, {
      assetIds,
      flags,
      photoCopies,
    });
    syncDevice(context);
    return noticeId;
  } catch (error) {
    await deletePendingFiles(
      services,
      photoCopies.map(photo => photo.filePath),
    );
    throw error;
  }
}
