import { buildPhotoPath } from '../../src/domain/photos';

/** The local date of the clock in every test, unless the test sets another. */
export const TODAY = '2027-04-24';

/** Its deadline is 23 days after TODAY. */
export function buildNotice(fields) {
  return {
    id: 'notice-1',
    taxYear: 2027,
    assessedValueCents: 18450000,
    fieldOffice: 'Travis Central Appraisal',
    appealDeadline: '2027-05-17',
    stateCode: 'TX',
    status: 'open',
    ...fields,
  };
}

export function buildAsset(fields) {
  return {
    id: 'asset-1',
    name: 'Bench lathe',
    category: 'equipment',
    status: 'in_use',
    ...fields,
  };
}

/** The ids are asset-1, asset-2, ... and the names "Asset 0001", "Asset 0002", ... */
export function buildAssets(assetCount, fields) {
  return Array.from({ length: assetCount }, (_, index) =>
    buildAsset({
      id: `asset-${index + 1}`,
      name: `Asset ${String(index + 1).padStart(4, '0')}`,
      ...fields,
    }),
  );
}

export function buildFlag(fields) {
  return {
    id: 'flag-1',
    noticeId: 'notice-1',
    type: 'ghost_asset',
    description: 'Sold in March.',
    ...fields,
  };
}

export function buildPhoto({ id = 'photo-1', ...fields } = {}) {
  return {
    id,
    assetId: 'asset-1',
    filePath: buildPhotoPath(id),
    purpose: 'disposal',
    ...fields,
  };
}

/** One notice, one asset that is linked to it and one ghost flag on that asset. */
export function buildFlaggedAssetRecords(assetFields) {
  return {
    notices: [buildNotice()],
    assets: [buildAsset({ noticeId: 'notice-1', ...assetFields })],
    flags: [buildFlag({ assetId: 'asset-1' })],
  };
}
