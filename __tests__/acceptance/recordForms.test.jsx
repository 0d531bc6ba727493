import { screen } from '@testing-library/react-native';
import { buildAsset, buildAssets, buildNotice } from '../support/records';
import {
  openAsset,
  openAssetEditForm,
  openNewAssetForm,
  openNotice,
  pickOption,
  pressButtonTwice,
} from '../support/recordSteps';
import { renderApp, restartApp } from '../support/renderApp';
import {
  failStatements,
  readColumn,
  readRecordTables,
} from '../support/testDatabase';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButton,
} from '../support/userSteps';

async function fillNoticeForm(user) {
  await openTab(user, 'Notices');
  await pressButton(user, 'Add notice');
  fillFields({
    'Assessed value': '184,500',
    'Field office': 'Draft text',
    'Appeal deadline': '2027-05-17',
  });
}

async function fillAssetForm(user) {
  await openNewAssetForm(user);
  fillFields({ Name: 'Draft text' });
}

async function fillFlagForm(user) {
  await openAsset(user);
  await pickOption(user, 'Flag dispute', 'Over-assessment');
  fillFields({ Description: 'Draft text' });
}

describe.each([
  {
    record: 'notice',
    fillForm: fillNoticeForm,
    column: ['Notice', 'fieldOffice'],
  },
  { record: 'asset', fillForm: fillAssetForm, column: ['Asset', 'name'] },
  {
    record: 'flag',
    fillForm: fillFlagForm,
    column: ['DisputeFlag', 'description'],
  },
])('a filled $record form', ({ record, fillForm, column }) => {
  const saveLabel = `Save ${record}`;
  let user;
  let services;

  function countSavedDrafts() {
    return readColumn(services.database, ...column).filter(
      text => text === 'Draft text',
    ).length;
  }

  beforeEach(async () => {
    ({ user, services } = await renderApp({ assets: [buildAsset()] }));
    await fillForm(user);
  });

  test('keeps its input when the user declines to discard it', async () => {
    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');

    expect(screen.getByDisplayValue('Draft text')).toBeOnTheScreen();
  });

  test('closes without saving when the user discards it', async () => {
    await pressButton(user, 'Close');
    await pressButton(user, 'Discard');

    expect(screen.queryByText(saveLabel)).not.toBeOnTheScreen();
    expect(countSavedDrafts()).toBe(0);
  });

  test('saves once on a double tap', async () => {
    await pressButtonTwice(saveLabel);

    expect(countSavedDrafts()).toBe(1);
  });

  test('keeps its input and reports the error when the write fails', async () => {
    const originalTables = readRecordTables(services.database);
    failStatements(services.database, /COMMIT/);

    await pressButton(user, saveLabel);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Draft text')).toBeOnTheScreen();
    expect(readRecordTables(services.database)).toEqual(originalTables);
  });

  test('saves once when a failed write is retried', async () => {
    const fault = failStatements(services.database, /COMMIT/);
    await pressButton(user, saveLabel);
    fault.mockRestore();

    await pressButton(user, saveLabel);

    expect(countSavedDrafts()).toBe(1);
  });

  test('is stored when the app is killed right after the save', async () => {
    await pressButton(user, saveLabel);

    await restartApp(services);

    expect(countSavedDrafts()).toBe(1);
  });
});

test('closes an unchanged form without a question', async () => {
  const { user } = await renderApp();
  await openNewAssetForm(user);

  await pressButton(user, 'Close');

  expect(screen.getByText('No assets yet')).toBeOnTheScreen();
});

test('closes a form without a question after its change is undone', async () => {
  const { user } = await renderApp({ assets: [buildAsset()] });
  await openAssetEditForm(user);
  await chooseOption(user, 'Machinery');
  await chooseOption(user, 'Equipment');

  await pressButton(user, 'Close');

  expect(screen.getByText('Delete asset')).toBeOnTheScreen();
});

test('returns to the notice without a paywall on a double tap that saves the 10th free asset', async () => {
  const { user } = await renderApp({
    entitlement: 'free',
    notices: [buildNotice()],
    assets: buildAssets(9, { noticeId: 'notice-1', originalCostCents: 10000 }),
  });
  await openNotice(user);
  await pressButton(user, 'Add asset');
  fillFields({ Name: 'Band saw', 'Original cost': '50' });

  await pressButtonTwice('Save asset');

  expect(screen.getByText('Linked assets (10)')).toBeOnTheScreen();
  expect(screen.getByText('$950')).toBeOnTheScreen();
});

test('closes only the sheet on a double tap of Close', async () => {
  const { user } = await renderApp({ assets: [buildAsset()] });
  await openAsset(user);
  await pressButton(user, 'Flag dispute');

  await pressButtonTwice('Close');

  expect(screen.getByText('Delete asset')).toBeOnTheScreen();
});
