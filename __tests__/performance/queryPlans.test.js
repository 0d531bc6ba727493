import { listAssets } from '../../src/database/assets';
import { getAssetTotals } from '../../src/database/assetTotals';
import { getDashboard } from '../../src/database/dashboard';
import { listInventoryAssets } from '../../src/database/inventory';
import { TODAY, buildNotice } from '../support/records';
import { createTestDatabase } from '../support/testDatabase';
import { recordStatements } from './counters';

const noticeId = 'notice-1';

/** Returns SQLite's plans, as text, for the statements of query(database, argument). */
async function explainQuery(query, argument) {
  const database = await createTestDatabase({ notices: [buildNotice()] });
  const statements = await recordStatements(database, () =>
    query(database, argument),
  );
  return statements
    .flatMap(({ sql, params }) =>
      database.execute(`EXPLAIN QUERY PLAN ${sql}`, params),
    )
    .map(step => step.detail)
    .join('\n');
}

test.each([
  ['the Dashboard', getDashboard, TODAY],
  ['the total of all assets', getAssetTotals, {}],
  [
    'a total after clearing a search',
    getAssetTotals,
    { query: ' ', isFlagged: false },
  ],
  [
    'a total by notice, category and status',
    getAssetTotals,
    { noticeId, category: 'equipment', status: 'in_use' },
  ],
])('reads no Asset row for %s', async (_, query, argument) => {
  const plan = await explainQuery(query, argument);

  expect(plan).toContain('AssetTotal');
  expect(plan).not.toMatch(/\bAsset\b/);
});

test.each([
  ['by name', listAssets, { sortKey: 'name' }],
  ['by cost', listAssets, { sortKey: 'cost' }],
  ['by year', listAssets, { sortKey: 'year' }],
  ['by age', listAssets, { sortKey: 'newest' }],
  ['of a notice by name', listAssets, { noticeId, sortKey: 'name' }],
  ['of a notice by age', listAssets, { noticeId, sortKey: 'newest' }],
  [
    'of the inventory check',
    listInventoryAssets,
    { noticeId, isVerified: false },
  ],
])('reads a page %s without sorting', async (_, query, filters) => {
  const plan = await explainQuery(query, { ...filters, limit: 20 });

  expect(plan).toMatch(/\bAsset\b/);
  expect(plan).not.toContain('TEMP B-TREE');
});
