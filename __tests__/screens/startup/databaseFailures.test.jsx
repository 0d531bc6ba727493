import { screen } from '@testing-library/react-native';
import { insertRecords } from '../../../dev/sampleData/insertRecords';
import { MIGRATIONS } from '../../../src/database/migrations';
import { createTestServices } from '../../support/createTestServices';
import { buildFlaggedAssetRecords } from '../../support/records';
import { launchApp } from '../../support/renderApp';
import { failStatements, resetToFirstSchema } from '../../support/testDatabase';
import { pressButton } from '../../support/userSteps';

const ERROR_TITLE = "Couldn't open your records";

let services;
let database;

beforeEach(async () => {
  services = await createTestServices(buildFlaggedAssetRecords());
  ({ database } = services);
  jest.spyOn(database, 'deleteDatabase');
});

test('shows a loading state until storage has been read', async () => {
  jest
    .spyOn(services.settingsStorage, 'readSettings')
    .mockReturnValue(new Promise(() => {}));

  await launchApp(services);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('upgrades the records on Retry after a failed migration', async () => {
  resetToFirstSchema(database);
  insertRecords(database, buildFlaggedAssetRecords());
  const fault = failStatements(database, /ADD COLUMN hearingDate/);
  const { user } = await launchApp(services);
  fault.mockRestore();

  await pressButton(user, 'Retry');

  expect(screen.getByText('1 flagged')).toBeOnTheScreen();
});

test('asks for an update, and offers no reset, when the schema is newer', async () => {
  database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await launchApp(services);

  expect(screen.getByText('Update AppealBinder')).toBeOnTheScreen();
  expect(screen.queryByText('Start over')).not.toBeOnTheScreen();
});

test.each([
  ['cut in half', bytes => bytes.slice(0, bytes.length / 2)],
  ['missing its last page', bytes => bytes.slice(0, -4096)],
  ['empty', bytes => bytes.slice(0, 0)],
  ['overwritten', bytes => bytes.fill(7)],
])('shows an error and keeps a file that is %s', async (_, damageBytes) => {
  database.importBytes(damageBytes(database.exportBytes()));
  jest.spyOn(database, 'execute');

  await launchApp(services);

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  expect(database.deleteDatabase).not.toHaveBeenCalled();
  expect(database.execute).not.toHaveBeenCalledWith(
    expect.stringMatching(/^(BEGIN|CREATE)/),
  );
});

describe('starting over after an unreadable database', () => {
  let user;

  beforeEach(async () => {
    database.importBytes(new Uint8Array(4096).fill(7));
    ({ user } = await launchApp(services));
    await pressButton(user, 'Start over');
  });

  test('keeps the file on Cancel', async () => {
    await pressButton(user, 'Cancel');

    expect(database.deleteDatabase).not.toHaveBeenCalled();
  });

  test('returns to onboarding once confirmed', async () => {
    await pressButton(user, 'Erase and start over');

    expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });
});
