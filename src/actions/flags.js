import { getAsset, updateAssetLinks } from '../database/assets';
import {
  deleteFlagRows,
  insertFlags,
  listAssetsWithoutFlag,
  updateFlag,
} from '../database/flags';
import { SUGGESTED_FLAGS } from '../domain/flagSuggestions';
import { parseFlagFormValues } from '../domain/schemas/flag';
import { createId } from '../utils/createId';
import { writeRecords } from './context';

/**
 * Returns the notice that the flag belongs to: that of its asset, when it has
 * one. An unlinked asset is first linked to noticeId.
 */
function linkFlagAsset(database, { noticeId, assetId }, updatedAt) {
  if (!assetId) {
    return noticeId;
  }
  const asset = getAsset(database, assetId);
  if (noticeId && !asset.noticeId) {
    updateAssetLinks(database, [assetId], { noticeId, updatedAt });
  }
  return asset.noticeId ?? noticeId;
}

export function createFlag(context, formValues) {
  const fields = parseFlagFormValues(formValues);
  writeRecords(context, (database, timestamp) => {
    const noticeId = linkFlagAsset(database, fields, timestamp);
    insertFlags(database, [
      { ...fields, id: createId(), noticeId, createdAt: timestamp },
    ]);
  });
}

export function editFlag(context, flagId, formValues) {
  const fields = parseFlagFormValues(formValues);
  writeRecords(context, (database, timestamp) => {
    const noticeId = linkFlagAsset(database, fields, timestamp);
    updateFlag(database, flagId, { ...fields, noticeId });
  });
}

export function deleteFlags(context, flagIds) {
  writeRecords(context, database => deleteFlagRows(database, flagIds));
}

/** Call inside a transaction. Skips the assets that have the flag of that status. */
export function insertSuggestedFlags(
  database,
  assetIds,
  { status, createdAt },
) {
  const suggestedFlag = SUGGESTED_FLAGS[status];
  const assets = listAssetsWithoutFlag(database, assetIds, suggestedFlag.type);
  const flags = assets.map(asset => ({
    ...suggestedFlag,
    id: createId(),
    assetId: asset.id,
    noticeId: asset.noticeId,
    createdAt,
  }));
  insertFlags(database, flags);
}

export function addSuggestedFlags(context, assetIds, status) {
  writeRecords(context, (database, createdAt) =>
    insertSuggestedFlags(database, assetIds, { status, createdAt }),
  );
}
