import { buildAssetFilterClause } from './assetFilters';

/** Returns { assetCount, costCents } of the assets that match filters. */
export function getAssetTotals(database, filters = {}) {
  const where = buildAssetFilterClause(filters);
  const select = where.needsAssetRows
    ? `SELECT count(*) AS assetCount,
         coalesce(sum(originalCostCents), 0) AS costCents FROM Asset`
    : `SELECT coalesce(sum(assetCount), 0) AS assetCount,
         coalesce(sum(costCents), 0) AS costCents FROM AssetTotal`;
  return database.execute(`${select} ${where.sql}`, where.params)[0];
}

export function countAssets(database, filters = {}) {
  return getAssetTotals(database, filters).assetCount;
}

/** Returns the figures that the Dashboard and the notice detail show. */
export function getNoticeTotals(database, noticeId) {
  const rows = database.execute(
    `SELECT status, sum(assetCount) AS assetCount,
       sum(missingCostCount) AS missingCostCount, sum(costCents) AS costCents
     FROM AssetTotal WHERE noticeId = ? AND assetCount > 0 GROUP BY status`,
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

export function countDisposalDates(database, assetIds) {
  const where = buildAssetFilterClause({ assetIds });
  return database.execute(
    `SELECT count(disposalDate) AS count FROM Asset ${where.sql}`,
    where.params,
  )[0].count;
}
