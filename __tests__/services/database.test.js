import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createDatabase, DATABASE_NAME } from '../../src/services/database';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

const ROWS = [{ id: 'asset-1' }];
const connection = { execute: jest.fn(), delete: jest.fn() };

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue(connection);
  connection.execute.mockReturnValue({ rows: { _array: ROWS, length: 1 } });
});

test('opens no connection before the first statement', () => {
  createDatabase();

  expect(open).not.toHaveBeenCalled();
});

test('runs every statement on one connection', () => {
  const database = createDatabase();

  database.execute('SELECT 1');
  database.execute('SELECT 2');

  expect(open).toHaveBeenCalledTimes(1);
});

test('returns the rows as an array', () => {
  expect(createDatabase().execute('SELECT id FROM Asset')).toEqual(ROWS);
});

test('binds undefined as null and keeps other falsy parameters', () => {
  createDatabase().execute('SELECT ?, ?, ?', [undefined, 0, '']);

  expect(connection.execute).toHaveBeenCalledWith('SELECT ?, ?, ?', [
    null,
    0,
    '',
  ]);
});

test('throws an open failure and retries on the next statement', () => {
  const database = createDatabase();
  failNextOpen('unable to open database file');

  expect(() => database.execute('SELECT 1')).toThrow('unable to open');
  expect(database.execute('SELECT 1')).toEqual(ROWS);
});

test('replaces the native connection left by a JavaScript reload', () => {
  failNextOpen(`Database ${DATABASE_NAME} is already open.`);

  const rows = createDatabase().execute('SELECT 1');

  expect(NitroSQLite.native.close).toHaveBeenCalledWith(DATABASE_NAME);
  expect(rows).toEqual(ROWS);
});

test('deletes the file without running a statement on it', () => {
  createDatabase().deleteDatabase();

  expect(connection.delete).toHaveBeenCalledTimes(1);
  expect(connection.execute).not.toHaveBeenCalled();
});

test('opens a new connection after the file is deleted', () => {
  const database = createDatabase();
  database.deleteDatabase();

  database.execute('SELECT 1');

  expect(open).toHaveBeenCalledTimes(2);
});
