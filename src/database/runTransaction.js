/** Runs the synchronous operation in one transaction and returns its result. */
export function runTransaction(database, operation) {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // SQLite has already rolled back after errors such as SQLITE_FULL.
    }
    throw error;
  }
}
