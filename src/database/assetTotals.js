import { buildAssetFilterClause } from './assetFilters';

export function countAssets(database, filters = {}) {
  const where = buildAssetFilterClause(filters);
  return database.execute(
    `SELECT count(*) AS count FROM Asset ${where.sql}`,
    where.params,
  )[0].count;
}

/** Returns { assetCount, costCents } of the assets that match filters. */
export function getAssetTotals(database, filters = {}) {
  const where = buildAssetFilterClause(filters);
  return database.execute(
    `SELECT count(*) AS assetCount, coalesce(sum(originalCostCents), 0) AS costCents
     FROM Asset ${where.sql}`,
    where.params,
  )[0];
}

/** Returns the figures that the Dashboard and the notice detail show. */
export function getNoticeTotals(database, noticeId) {
  const rows = database.execute(
    `SELECT status, count(*) AS assetCount,
       count(*) - count(originalCostCents) AS missingCostCount,
       coalesce(sum(originalCostCents), 0) AS costCents
     FROM Asset WHERE noticeId = ? GROUP BY status`,
    [noticeId],
  );
  const sumColumn = column =>
    rows.reduce((total, row) => total + row[column], 0);
  return {
    assetCount: sumColumn('assetCount'),
    missingCostCount: sumColumn('missingCostCount'),
    costCents: sumColumn('costCents'),
    countByStatus: Object.fromEntries(
      rows.map(row => [row.status, row.assetCount]),
    ),
  };
}

export function countAssetsWithoutYear(database, noticeId) {
  return database.execute(
    `SELECT count(*) AS count FROM Asset
     WHERE noticeId = ? AND acquisitionYear IS NULL`,
    [noticeId],
  )[0].count;
}
