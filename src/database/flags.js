import {
  IN_ID_LIST,
  NO_LIMIT,
  buildWhereClause,
  updateRow,
} from './statements';

const FLAG_TABLE = {
  name: 'DisputeFlag',
  columns: [
    'id',
    'noticeId',
    'assetId',
    'type',
    'description',
    'userFigureCents',
    'createdAt',
  ],
};

function buildFlagFilterClause({ noticeId, assetIds, type }) {
  return buildWhereClause([
    noticeId && ['noticeId = ?', noticeId],
    assetIds && [`assetId ${IN_ID_LIST}`, JSON.stringify(assetIds)],
    type && ['type = ?', type],
  ]);
}

/** Inserts flags in the given order, with one statement. */
export function insertFlags(database, flags) {
  const { columns } = FLAG_TABLE;
  database.execute(
    `INSERT INTO DisputeFlag (${columns.join(', ')})
     SELECT ${columns.map(column => `value ->> '${column}'`).join(', ')}
     FROM json_each(?)`,
    [JSON.stringify(flags, columns)],
  );
}

export function updateFlag(database, flagId, changes) {
  updateRow(database, FLAG_TABLE, flagId, changes);
}

export function deleteFlagRows(database, flagIds) {
  database.execute(`DELETE FROM DisputeFlag WHERE id ${IN_ID_LIST}`, [
    JSON.stringify(flagIds),
  ]);
}

export function getFlag(database, flagId) {
  return database.execute('SELECT * FROM DisputeFlag WHERE id = ?', [
    flagId,
  ])[0];
}

/** Returns flags in the order of entry, each with the name of its asset. */
export function listFlags(database, { limit = NO_LIMIT, ...filters } = {}) {
  const where = buildFlagFilterClause(filters);
  return database.execute(
    `SELECT *, (SELECT name FROM Asset WHERE id = assetId) AS assetName
     FROM DisputeFlag ${where.sql} ORDER BY rowid LIMIT ?`,
    [...where.params, limit],
  );
}

export function countFlags(database, filters = {}) {
  const where = buildFlagFilterClause(filters);
  return database.execute(
    `SELECT count(*) AS count FROM DisputeFlag ${where.sql}`,
    where.params,
  )[0].count;
}

/** Returns [{ type, flagCount }], the most frequent type first. */
export function countFlagsByType(database, noticeId) {
  return database.execute(
    `SELECT type, count(*) AS flagCount FROM DisputeFlag
     WHERE noticeId = ? GROUP BY type ORDER BY flagCount DESC, type`,
    [noticeId],
  );
}

/** Counts the flags that would leave a notice if assetIds were linked to targetNoticeId. */
export function countFlagsLeavingNotice(database, assetIds, targetNoticeId) {
  return database.execute(
    `SELECT count(noticeId) AS count FROM DisputeFlag
     WHERE assetId ${IN_ID_LIST} AND noticeId IS NOT ?`,
    [JSON.stringify(assetIds), targetNoticeId],
  )[0].count;
}

/** Returns [{ id, noticeId }] for those of assetIds that have no flag of this type. */
export function listAssetsWithoutFlag(database, assetIds, type) {
  return database.execute(
    `SELECT id, noticeId FROM Asset
     WHERE id ${IN_ID_LIST} AND NOT EXISTS
       (SELECT 1 FROM DisputeFlag WHERE assetId = Asset.id AND type = ?)
     ORDER BY searchText`,
    [JSON.stringify(assetIds), type],
  );
}
