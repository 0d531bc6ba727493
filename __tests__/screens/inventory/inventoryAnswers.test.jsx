import { screen } from '@testing-library/react-native';
import { buildFlag, buildFlaggedAssetRecords } from '../../support/records';
import { generateEvidencePdf, openNotice } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import {
  readColumn,
  readRecordTables,
  readTable,
} from '../../support/testDatabase';
import {
  chooseOption,
  fillFields,
  pressButton,
  setSwitch,
} from '../../support/userSteps';

async function renderAnswer(
  answer,
  { assetFields, flags = [], entitlement } = {},
) {
  const { user, services } = await renderApp({
    ...buildFlaggedAssetRecords(assetFields),
    flags,
    entitlement,
  });
  await openNotice(user);
  await pressButton(user, 'Inventory check');
  await chooseOption(user, `${answer}: Bench lathe`);
  return { user, services, database: services.database };
}

describe('"Gone"', () => {
  test('marks the asset as disposed even when the details are skipped', async () => {
    const { user, database } = await renderAnswer('Gone');

    await pressButton(user, 'Close');

    expect(readRecordTables(database)).toMatchObject({
      Asset: [{ status: 'disposed_ghost' }],
      DisputeFlag: [],
    });
  });

  test('adds a ghost flag with the details, also on the free tier', async () => {
    const { user, database } = await renderAnswer('Gone', {
      entitlement: 'free',
    });

    await pressButton(user, 'Save details');

    expect(readTable(database, 'DisputeFlag')).toMatchObject([
      { type: 'ghost_asset', assetId: 'asset-1', noticeId: 'notice-1' },
    ]);
  });

  test('adds no flag when the user switches it off', async () => {
    const { user, database } = await renderAnswer('Gone');
    await setSwitch('Add a ghost asset flag', false);

    await pressButton(user, 'Save details');

    expect(readTable(database, 'DisputeFlag')).toEqual([]);
  });

  test('does not offer a second ghost flag', async () => {
    await renderAnswer('Gone', { flags: [buildFlag({ assetId: 'asset-1' })] });

    expect(screen.queryByText('Add a ghost asset flag')).not.toBeOnTheScreen();
  });

  test('offers a photo', async () => {
    await renderAnswer('Gone');

    expect(screen.getByRole('button', { name: /Add photo/ })).toBeOnTheScreen();
  });

  test('prints the disposal date and the quantity in the evidence PDF', async () => {
    const app = await renderAnswer('Gone', { assetFields: { quantity: 12 } });
    fillFields({ 'Disposal date': '2027-03-02' });
    await pressButton(app.user, 'Save details');
    await pressButton(app.user, 'Done');

    const { html } = await generateEvidencePdf(app);

    expect(html).toContain('Disposed Mar 2, 2027');
    expect(html).toContain('Quantity 12');
  });
});

describe('"Still here"', () => {
  test('keeps a misclassified status', async () => {
    const { database } = await renderAnswer('Still here', {
      assetFields: { status: 'misclassified' },
    });

    expect(readColumn(database, 'Asset', 'status')).toEqual(['misclassified']);
  });

  test.each([
    ['Change status', { status: 'in_use', disposalDate: null }],
    ['Cancel', { status: 'disposed_ghost', disposalDate: '2027-03-02' }],
  ])(
    'asks about a disposal date, and "%s" leaves %j',
    async (choice, expectedAsset) => {
      const { user, database } = await renderAnswer('Still here', {
        assetFields: { status: 'disposed_ghost', disposalDate: '2027-03-02' },
      });

      await pressButton(user, choice);

      expect(readTable(database, 'Asset')).toMatchObject([expectedAsset]);
    },
  );

  test.each([
    ['Delete flag', []],
    ['Keep flag', ['flag-1']],
  ])(
    'asks about a ghost flag, and "%s" leaves %j',
    async (choice, expectedIds) => {
      const { user, database } = await renderAnswer('Still here', {
        flags: [buildFlag({ assetId: 'asset-1' })],
      });

      await pressButton(user, choice);

      expect(readColumn(database, 'DisputeFlag', 'id')).toEqual(expectedIds);
    },
  );
});
