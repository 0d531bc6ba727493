import { buildSearchText } from '../domain/searchText';
import { buildAssetFilterClause } from './assetFilters';
import { IN_ID_LIST, NO_LIMIT, insertRow, updateRow } from './statements';

// The columns that describe the item, and so are the same in next year's copy.
const ITEM_COLUMNS = [
  'name',
  'category',
  'status',
  'acquisitionYear',
  'originalCostCents',
  'quantity',
  'disposalDate',
  'location',
  'tag',
  'notes',
  'searchText',
];
const ASSET_TABLE = {
  name: 'Asset',
  columns: [
    'id',
    'noticeId',
    'verifiedAt',
    'createdAt',
    'updatedAt',
    ...ITEM_COLUMNS,
  ],
};

// Each order matches an index, so reading a page does not sort the table.
const ORDER_BY_SORT_KEY = {
  name: 'searchText, originalCostCents, Asset.rowid',
  cost: 'originalCostCents DESC, Asset.rowid DESC',
  year: 'acquisitionYear DESC, Asset.rowid DESC',
  newest: 'Asset.rowid DESC',
};

export function insertAsset(database, asset) {
  insertRow(database, ASSET_TABLE, {
    ...asset,
    searchText: buildSearchText(asset),
  });
}

/** A flag on an asset belongs to that asset's notice. */
function moveAssetFlags(database, assetIds, noticeId) {
  database.execute(
    `UPDATE DisputeFlag SET noticeId = ? WHERE assetId ${IN_ID_LIST}`,
    [noticeId, JSON.stringify(assetIds)],
  );
}

export function updateAsset(database, assetId, changes) {
  const searchText = buildSearchText({
    ...getAsset(database, assetId),
    ...changes,
  });
  updateRow(database, ASSET_TABLE, assetId, { ...changes, searchText });
  if (changes.noticeId !== undefined) {
    moveAssetFlags(database, [assetId], changes.noticeId);
  }
}

/** Only a disposed asset keeps its disposalDate. */
export function updateAssetStatuses(database, assetIds, { status, updatedAt }) {
  database.execute(
    `UPDATE Asset
     SET status = ?, updatedAt = ?,
       disposalDate = CASE WHEN ? = 'disposed_ghost' THEN disposalDate END
     WHERE id ${IN_ID_LIST}`,
    [status, updatedAt, status, JSON.stringify(assetIds)],
  );
}

export function updateAssetLinks(database, assetIds, { noticeId, updatedAt }) {
  database.execute(
    `UPDATE Asset SET noticeId = ?, updatedAt = ? WHERE id ${IN_ID_LIST}`,
    [noticeId, updatedAt, JSON.stringify(assetIds)],
  );
  moveAssetFlags(database, assetIds, noticeId);
}

/** copyIdBySourceId is a Map from each asset to copy to the id of its copy. */
export function insertAssetCopies(
  database,
  copyIdBySourceId,
  { noticeId, createdAt },
) {
  const itemColumns = ITEM_COLUMNS.join(', ');
  database.execute(
    `INSERT INTO Asset (id, noticeId, createdAt, updatedAt, ${itemColumns})
     SELECT idPair.value ->> 1, ?, ?, ?, ${itemColumns}
     FROM json_each(?) AS idPair JOIN Asset ON Asset.id = idPair.value ->> 0`,
    [noticeId, createdAt, createdAt, JSON.stringify([...copyIdBySourceId])],
  );
}

/** Foreign keys delete the assets' flags and Photo rows. */
export function deleteAssetRows(database, assetIds) {
  database.execute(`DELETE FROM Asset WHERE id ${IN_ID_LIST}`, [
    JSON.stringify(assetIds),
  ]);
}

export function getAsset(database, assetId) {
  return database.execute('SELECT * FROM Asset WHERE id = ?', [assetId])[0];
}

/** Returns what a list row shows. See buildAssetFilterClause for the filters. */
export function listAssets(
  database,
  { sortKey = 'name', limit = NO_LIMIT, ...filters } = {},
) {
  const where = buildAssetFilterClause(filters);
  return database.execute(
    `SELECT id, name, category, status, acquisitionYear, originalCostCents,
       quantity, location, tag, noticeId,
       (SELECT count(*) FROM DisputeFlag WHERE assetId = Asset.id) AS flagCount,
       (SELECT filePath FROM Photo WHERE assetId = Asset.id ORDER BY rowid) AS photoPath
     FROM Asset ${where.sql}
     ORDER BY ${ORDER_BY_SORT_KEY[sortKey]} LIMIT ?`,
    [...where.params, limit],
  );
}

export function listAssetIds(database, filters) {
  const where = buildAssetFilterClause(filters);
  return database
    .execute(`SELECT id FROM Asset ${where.sql} ORDER BY rowid`, where.params)
    .map(row => row.id);
}

/** Returns every column of a notice's assets, by name. */
export function listNoticeAssets(database, noticeId) {
  return database.execute(
    `SELECT * FROM Asset WHERE noticeId = ? ORDER BY ${ORDER_BY_SORT_KEY.name}`,
    [noticeId],
  );
}

/** Returns the distinct locations, the most used first. */
export function listLocations(database, filters = {}) {
  const where = buildAssetFilterClause(filters);
  return database
    .execute(
      `SELECT location FROM Asset ${where.sql}
       GROUP BY location COLLATE NOCASE HAVING location IS NOT NULL
       ORDER BY count(*) DESC, location`,
      where.params,
    )
    .map(row => row.location);
}
