import {
  deleteAssetRows,
  insertAsset,
  updateAsset,
  updateAssetLinks,
  updateAssetStatuses,
} from '../database/assets';
import { queueFileDeletions } from '../database/pendingFileDeletions';
import { listPhotos } from '../database/photos';
import { parseAssetFormValues } from '../domain/schemas/asset';
import { createId } from '../utils/createId';
import { writeRecords } from './context';
import { assertFeatureAvailable } from './featureAccess';
import { deletePendingFiles } from './photoFiles';
import { insertDraftPhotos } from './photos';

/** Returns the id of the new asset. */
export function createAsset(context, formValues) {
  const fields = parseAssetFormValues(
    formValues,
    context.store.getState().today,
  );
  assertFeatureAvailable(context, 'addAsset');
  const id = createId();
  writeRecords(context, (database, timestamp) => {
    insertAsset(database, {
      ...fields,
      id,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    insertDraftPhotos(context, id, formValues.draftPhotos);
  });
  return id;
}

export function editAsset(context, assetId, formValues) {
  const fields = parseAssetFormValues(
    formValues,
    context.store.getState().today,
  );
  writeRecords(context, (database, updatedAt) => {
    updateAsset(database, assetId, { ...fields, updatedAt });
    insertDraftPhotos(context, assetId, formValues.draftPhotos);
  });
}

export function setAssetStatuses(context, assetIds, status) {
  writeRecords(context, (database, updatedAt) =>
    updateAssetStatuses(database, assetIds, { status, updatedAt }),
  );
}

/** A null noticeId unlinks the assets. */
export function linkAssets(context, assetIds, noticeId) {
  writeRecords(context, (database, updatedAt) =>
    updateAssetLinks(database, assetIds, { noticeId, updatedAt }),
  );
}

/** Queues the photo files in the same transaction, so the next launch completes an interrupted delete. */
export function deleteAssets(context, assetIds) {
  const { services } = context;
  const filePaths = listPhotos(services.database, assetIds).map(
    photo => photo.filePath,
  );
  writeRecords(context, database => {
    queueFileDeletions(database, filePaths);
    deleteAssetRows(database, assetIds);
  });
  deletePendingFiles(services, filePaths);
}
