import { MIGRATIONS } from '../../src/database/migrations';
import { createTestServices } from './createTestServices';

const RECORD_TABLES = ['Notice', 'Asset', 'DisputeFlag', 'Photo', 'Reminder'];

/** records are the notices, assets, flags and photos to insert. */
export async function createTestDatabase(records) {
  return (await createTestServices(records)).database;
}

/** Replaces the database with an empty one at schema version 1. */
export function resetToFirstSchema(database) {
  database.deleteDatabase();
  MIGRATIONS[0].forEach(statement => database.execute(statement));
  database.execute('PRAGMA user_version = 1');
}

/** Returns the rows in insertion order. */
export function readTable(database, tableName) {
  return database.execute(`SELECT * FROM ${tableName} ORDER BY rowid`);
}

export function readColumn(database, tableName, columnName) {
  return readTable(database, tableName).map(row => row[columnName]);
}

export function readRecordTables(database) {
  return Object.fromEntries(
    RECORD_TABLES.map(tableName => [tableName, readTable(database, tableName)]),
  );
}

/** Each statement that matches sqlPattern throws, until mockRestore() is called on the result. */
export function failStatements(database, sqlPattern) {
  const { execute } = database;
  return jest.spyOn(database, 'execute').mockImplementation((sql, params) => {
    if (sqlPattern.test(sql)) {
      throw new Error(`Injected failure of a statement matching ${sqlPattern}`);
    }
    return execute(sql, params);
  });
}

/**
 * Simulates a process kill: no statement runs after the first that matches
 * sqlPattern, not even ROLLBACK, until mockRestore() is called on the result.
 */
export function killAfterStatement(database, sqlPattern) {
  const { execute } = database;
  let isKilled = false;
  return jest.spyOn(database, 'execute').mockImplementation((sql, params) => {
    if (isKilled) {
      throw new Error(`Injected kill after a statement matching ${sqlPattern}`);
    }
    isKilled = sqlPattern.test(sql);
    return execute(sql, params);
  });
}
