import {
  getAssetTotals,
  getNoticeTotals,
} from '../../src/database/assetTotals';
import { buildAsset, buildAssets, buildNotice } from '../support/records';
import { createTestDatabase } from '../support/testDatabase';

test('returns zero totals for a notice without assets', async () => {
  const database = await createTestDatabase({ notices: [buildNotice()] });

  expect(getNoticeTotals(database, 'notice-1')).toMatchObject({
    assetCount: 0,
    missingCostCount: 0,
    costCents: 0,
  });
});

test('counts an empty cost as missing, but not a cost of zero', async () => {
  const database = await createTestDatabase({
    notices: [buildNotice()],
    assets: [
      buildAsset({ id: 'unknown', noticeId: 'notice-1' }),
      buildAsset({ id: 'zero', noticeId: 'notice-1', originalCostCents: 0 }),
    ],
  });

  expect(getNoticeTotals(database, 'notice-1').missingCostCount).toBe(1);
});

test('does not multiply a cost by the quantity', async () => {
  const database = await createTestDatabase({
    assets: [buildAsset({ quantity: 40, originalCostCents: 320000 })],
  });

  expect(getAssetTotals(database).costCents).toBe(320000);
});

test('adds 400 of the largest costs exactly', async () => {
  const database = await createTestDatabase({
    assets: buildAssets(400, { originalCostCents: 999999999999 }),
  });

  expect(getAssetTotals(database).costCents).toBe(399999999999600);
});
