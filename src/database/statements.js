// Table and column names come from this directory's constants. Every value is
// a bound parameter.

/** SQLite reads a negative LIMIT as no limit. */
export const NO_LIMIT = -1;

/** Matches the ids in one JSON array parameter, which has no length limit. */
export const IN_ID_LIST = 'IN (SELECT value FROM json_each(?))';

function listDefinedColumns(table, row) {
  return table.columns.filter(column => row[column] !== undefined);
}

/** Columns that are undefined in row get their schema default. */
export function insertRow(database, table, row) {
  const columns = listDefinedColumns(table, row);
  database.execute(
    `INSERT INTO ${table.name} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})`,
    columns.map(column => row[column]),
  );
}

/** Columns that are undefined in changes keep their value. */
export function updateRow(database, table, id, changes) {
  const columns = listDefinedColumns(table, changes);
  database.execute(
    `UPDATE ${table.name}
     SET ${columns.map(column => `${column} = ?`).join(', ')}
     WHERE id = ?`,
    [...columns.map(column => changes[column]), id],
  );
}

/** Joins [sql, ...params] conditions with AND, skipping falsy entries. */
export function buildWhereClause(conditions) {
  const activeConditions = conditions.filter(Boolean);
  const predicate = activeConditions.map(([sql]) => sql).join(' AND ');
  return {
    sql: predicate && `WHERE ${predicate}`,
    params: activeConditions.flatMap(condition => condition.slice(1)),
  };
}
