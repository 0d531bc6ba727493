import { updateAsset } from '../../src/database/assets';
import { runTransaction } from '../../src/database/runTransaction';
import { buildAsset } from '../support/records';
import {
  createTestDatabase,
  failStatements,
  readColumn,
} from '../support/testDatabase';

let database;

function renameAsset() {
  updateAsset(database, 'asset-1', { name: 'Drill press' });
}

beforeEach(async () => {
  database = await createTestDatabase({ assets: [buildAsset()] });
});

test('returns the result of the operation', () => {
  expect(runTransaction(database, () => 'result')).toBe('result');
});

test('commits before it returns', () => {
  runTransaction(database, renameAsset);
  database.closeConnection();

  expect(readColumn(database, 'Asset', 'name')).toEqual(['Drill press']);
});

test('rolls back earlier statements when a later one fails', () => {
  const operation = () => {
    renameAsset();
    updateAsset(database, 'asset-1', { quantity: 0 });
  };

  expect(() => runTransaction(database, operation)).toThrow('constraint');

  expect(readColumn(database, 'Asset', 'name')).toEqual(['Bench lathe']);
});

test('rolls back when the commit fails', () => {
  failStatements(database, /COMMIT/);

  expect(() => runTransaction(database, renameAsset)).toThrow('Injected');

  expect(readColumn(database, 'Asset', 'name')).toEqual(['Bench lathe']);
});

test('reports a full disk although SQLite has already rolled back', () => {
  // SQLite raises a lower limit to the current page count.
  database.execute('PRAGMA max_page_count = 1');
  const operation = () =>
    updateAsset(database, 'asset-1', { notes: 'x'.repeat(50000) });

  expect(() => runTransaction(database, operation)).toThrow('disk is full');
});
