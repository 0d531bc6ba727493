import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../../dev/fakeDatabase';

const SELECT_ITEMS = 'SELECT * FROM Item';
let database;

beforeEach(async () => {
  database = createFakeDatabase({ SQL: await initSqlJs() });
  database.execute('CREATE TABLE Item (name TEXT, tag TEXT)');
  database.execute('INSERT INTO Item VALUES (?, ?)', ['Lathe', undefined]);
});

test('returns rows as objects, with undefined bound as null', () => {
  expect(database.execute(SELECT_ITEMS)).toEqual([
    { name: 'Lathe', tag: null },
  ]);
});

test('keeps foreign keys on across an export', () => {
  database.execute('PRAGMA foreign_keys = ON');

  database.exportBytes();

  expect(database.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('rolls back an open transaction when the connection closes', () => {
  database.execute('BEGIN');
  database.execute('DELETE FROM Item');

  database.closeConnection();

  expect(database.execute(SELECT_ITEMS)).toHaveLength(1);
});

test('throws on a corrupt file', () => {
  database.importBytes(new Uint8Array(4096).fill(7));

  expect(() => database.execute(SELECT_ITEMS)).toThrow('not a database');
});

test('opens an empty database after deleteDatabase', () => {
  database.deleteDatabase();

  expect(database.execute('SELECT * FROM sqlite_schema')).toEqual([]);
});
