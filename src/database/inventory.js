import { buildAssetFilterClause } from './assetFilters';

/** Returns a page of assets ordered by location, then by name. */
export function listInventoryAssets(database, { limit, ...filters }) {
  const where = buildAssetFilterClause(filters);
  return database.execute(
    `SELECT id, name, category, status, acquisitionYear, quantity, location,
       tag, verifiedAt,
       (SELECT filePath FROM Photo WHERE assetId = Asset.id ORDER BY rowid) AS photoPath
     FROM Asset ${where.sql}
     ORDER BY location COLLATE NOCASE NULLS LAST, searchText, Asset.rowid
     LIMIT ?`,
    [...where.params, limit],
  );
}

export function getInventoryProgress(database, noticeId) {
  return database.execute(
    `SELECT count(*) AS assetCount,
       count(verifiedAt) AS verifiedCount,
       count(verifiedAt) FILTER (WHERE status = 'disposed_ghost') AS disposedCount,
       max(verifiedAt) AS lastVerifiedAt
     FROM Asset WHERE noticeId = ?`,
    [noticeId],
  )[0];
}

export function clearVerifications(database, noticeId) {
  database.execute('UPDATE Asset SET verifiedAt = NULL WHERE noticeId = ?', [
    noticeId,
  ]);
}
