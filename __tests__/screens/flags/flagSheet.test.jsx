import { screen } from '@testing-library/react-native';
import {
  buildAsset,
  buildFlag,
  buildFlaggedAssetRecords,
  buildNotice,
} from '../../support/records';
import {
  listTexts,
  openAsset,
  openNotice,
  pickOption,
} from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { readTable } from '../../support/testDatabase';
import { chooseOption, fillFields, pressButton } from '../../support/userSteps';

async function fillNewFlag(user) {
  await pickOption(user, 'Flag dispute', 'Over-assessment');
  fillFields({ Description: 'Listed at the price when new.' });
}

test('asks for a type and a description', async () => {
  const { user } = await renderApp({ notices: [buildNotice()] });
  await pressButton(user, 'Flag dispute');

  await pressButton(user, 'Save flag');

  expect(screen.getByText('Choose what you dispute')).toBeOnTheScreen();
  expect(screen.getByText('Describe the dispute point')).toBeOnTheScreen();
});

test("returns to the notice, which shows the flag with the user's figure", async () => {
  const { user } = await renderApp({ notices: [buildNotice()] });
  await openNotice(user);
  await fillNewFlag(user);
  fillFields({ 'Your figure': '120,000' });

  await pressButton(user, 'Save flag');

  expect(screen.getByText('Listed at the price when new.')).toBeOnTheScreen();
  expect(screen.getByText('Your figure: $120,000')).toBeOnTheScreen();
});

test.each(['notice-1', null])(
  'gives a flag on an asset the notice of that asset: %s',
  async noticeId => {
    const { user, services } = await renderApp({
      notices: [buildNotice()],
      assets: [buildAsset({ noticeId })],
    });
    await openAsset(user);
    await fillNewFlag(user);

    await pressButton(user, 'Save flag');

    expect(readTable(services.database, 'DisputeFlag')).toMatchObject([
      { type: 'over_assessment', assetId: 'asset-1', noticeId },
    ]);
  },
);

test('adds a flag beyond any count on the free tier', async () => {
  const flags = Array.from({ length: 30 }, (_, index) =>
    buildFlag({ id: `flag-${index}` }),
  );
  const { user } = await renderApp({
    entitlement: 'free',
    notices: [buildNotice()],
    flags,
  });
  await fillNewFlag(user);

  await pressButton(user, 'Save flag');

  expect(screen.getByText('31 flagged')).toBeOnTheScreen();
});

describe('the asset picker', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await renderApp({
      notices: [buildNotice(), buildNotice({ id: 'other', status: 'closed' })],
      assets: [
        buildAsset({ id: 'linked', name: 'Linked saw', noticeId: 'notice-1' }),
        buildAsset({ id: 'other', name: 'Other saw', noticeId: 'other' }),
        buildAsset({ id: 'unlinked', name: 'Unlinked saw' }),
      ],
    }));
    await fillNewFlag(user);
    await pressButton(user, 'Asset, No asset');
  });

  test("offers the notice's assets and the unlinked ones", () => {
    expect(listTexts(/ saw$/)).toEqual(['Linked saw', 'Unlinked saw']);
  });

  test('links an unlinked asset when the flag is saved', async () => {
    await chooseOption(user, 'Unlinked saw');

    await pressButton(user, 'Save flag');

    expect(screen.getByLabelText('In use, 2 assets')).toBeOnTheScreen();
  });
});

describe('an existing flag', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await renderApp(buildFlaggedAssetRecords()));
    await openNotice(user);
    await pressButton(user, 'Sold in March.');
  });

  test('is edited in place', async () => {
    await chooseOption(user, 'Duplicate account');

    await pressButton(user, 'Save flag');

    expect(
      screen.getByRole('button', { name: 'Duplicate account' }),
    ).toHaveTextContent(/Bench lathe/);
    expect(screen.getByText('Dispute points (1)')).toBeOnTheScreen();
  });

  test('stays on the notice when its asset is removed from it', async () => {
    await pickOption(user, 'Asset, Bench lathe', 'No asset');

    await pressButton(user, 'Save flag');

    expect(screen.getByText('Dispute points (1)')).toBeOnTheScreen();
    expect(screen.queryByText('1 flag')).not.toBeOnTheScreen();
  });

  test('is deleted without a question about its unsaved edit', async () => {
    fillFields({ Description: 'Changed.' });

    await pressButton(user, 'Delete flag');
    await pressButton(user, 'Delete');

    expect(screen.getByText('Dispute points (0)')).toBeOnTheScreen();
  });
});
