function readRows(statement) {
  // getAsObject() would read the column names again for every row.
  const columnNames = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    const row = {};
    for (let index = 0; index < columnNames.length; index += 1) {
      row[columnNames[index]] = values[index];
    }
    rows.push(row);
  }
  return rows;
}

/** Real SQLite, in memory. SQL is the result of sql.js's initSqlJs(). */
export function createFakeDatabase({ SQL }) {
  let connection = null;
  let initialBytes = null;

  function getConnection() {
    connection ??= new SQL.Database(initialBytes);
    return connection;
  }

  function execute(sql, params = []) {
    const statement = getConnection().prepare(sql);
    try {
      statement.bind(params.map(param => param ?? null));
      return readRows(statement);
    } finally {
      statement.free();
    }
  }

  function importBytes(bytes) {
    connection?.close();
    connection = null;
    initialBytes = bytes;
  }

  return {
    execute,
    deleteDatabase: () => importBytes(null),

    // Controls
    importBytes,
    exportBytes: () => getConnection().export(),

    /** As at process exit, an open transaction rolls back and pragmas reset. */
    closeConnection() {
      // SAVEPOINT makes ROLLBACK valid when no transaction is open.
      getConnection().run('SAVEPOINT closing; ROLLBACK');
      importBytes(getConnection().export());
    },
  };
}
