import {
  buildAsset,
  buildAssets,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../../support/records';
import { openNotice } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

export const NEXT_YEAR_FIELDS = {
  'Assessed value': '190,000',
  'Appeal deadline': '2028-05-15',
};

/** "Asset 0001" has a flag and a photo, and "Sold mill" is disposed. */
export function buildRecords(assetCount = 3) {
  const noticeId = 'notice-1';
  return {
    notices: [
      buildNotice({
        accountNumber: 'P-0048213',
        stateCode: 'GA',
        status: 'filed',
      }),
    ],
    assets: [
      ...buildAssets(assetCount - 1, { noticeId, originalCostCents: 10000 }),
      buildAsset({
        id: 'sold',
        name: 'Sold mill',
        status: 'disposed_ghost',
        noticeId,
      }),
    ],
    flags: [buildFlag({ assetId: 'asset-1', type: 'under_depreciation' })],
    photos: [buildPhoto()],
  };
}

export async function renderNextYearForm(options) {
  const app = await renderApp({ ...buildRecords(), ...options });
  await openNotice(app.user);
  await pressButton(app.user, 'Start next year');
  return app;
}
