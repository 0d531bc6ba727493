import { getAsset, updateAsset, updateAssetStatuses } from '../database/assets';
import { clearVerifications } from '../database/inventory';
import { disposalSchema } from '../domain/schemas/asset';
import { writeRecords } from './context';
import { insertSuggestedFlags } from './flags';
import { insertDraftPhotos } from './photos';

/** A disposed asset returns to in_use; a misclassified one keeps its status. */
export function markAssetPresent(context, assetId) {
  writeRecords(context, (database, timestamp) => {
    if (getAsset(database, assetId).status === 'disposed_ghost') {
      updateAssetStatuses(database, [assetId], {
        status: 'in_use',
        updatedAt: timestamp,
      });
    }
    updateAsset(database, assetId, { verifiedAt: timestamp });
  });
}

export function markAssetDisposed(context, assetId) {
  writeRecords(context, (database, timestamp) =>
    updateAsset(database, assetId, {
      status: 'disposed_ghost',
      verifiedAt: timestamp,
      updatedAt: timestamp,
    }),
  );
}

/** Undoes markAssetDisposed, given the asset as it was before. */
export function restoreAssetStatus(context, { id, status, verifiedAt }) {
  writeRecords(context, (database, updatedAt) =>
    updateAsset(database, id, { status, verifiedAt, updatedAt }),
  );
}

export function saveDisposalDetails(context, assetId, formValues) {
  const { disposalDate, shouldAddFlag, draftPhotos } =
    disposalSchema.validateSync(formValues, {
      context: { today: context.store.getState().today },
    });
  writeRecords(context, (database, timestamp) => {
    updateAsset(database, assetId, { disposalDate, updatedAt: timestamp });
    if (shouldAddFlag) {
      insertSuggestedFlags(database, [assetId], {
        status: 'disposed_ghost',
        createdAt: timestamp,
      });
    }
    insertDraftPhotos(context, assetId, draftPhotos);
  });
}

export function restartInventoryCheck(context, noticeId) {
  writeRecords(context, database => clearVerifications(database, noticeId));
}
