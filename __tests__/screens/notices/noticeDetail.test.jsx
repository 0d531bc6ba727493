import { screen } from '@testing-library/react-native';
import {
  buildAssets,
  buildFlaggedAssetRecords,
  buildNotice,
} from '../../support/records';
import {
  listTexts,
  openAsset,
  openNotice,
  saveNotice,
} from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { failStatements } from '../../support/testDatabase';
import { chooseOption, pressButton } from '../../support/userSteps';

async function renderDetail(options) {
  const app = await renderApp({ ...buildFlaggedAssetRecords(), ...options });
  await openNotice(app.user);
  return app;
}

test('tells a free user that Filed only updates the record', async () => {
  const { user } = await renderDetail({ entitlement: 'free' });

  await chooseOption(user, 'Filed');

  expect(screen.getByRole('radio', { name: 'Filed' })).toBeChecked();
  expect(screen.getByText(/only updates your record/)).toBeOnTheScreen();
});

test.each([
  ['open', 'Filed', []],
  ['open', 'Closed', []],
  ['closed', 'Open', ['23 days left']],
])(
  'changing %s to %s leaves the countdown %j',
  async (status, label, expectedTexts) => {
    const { user } = await renderDetail({ notices: [buildNotice({ status })] });

    await chooseOption(user, label);

    expect(listTexts(/days left/)).toEqual(expectedTexts);
  },
);

test('keeps a notice open after its deadline', async () => {
  await renderDetail({ now: '2027-08-01T10:00' });

  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});

test('keeps the status when the write fails', async () => {
  const { user, services } = await renderDetail();
  failStatements(services.database, /COMMIT/);

  await chooseOption(user, 'Filed');
  await pressButton(user, 'OK');

  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});

test('shows the market value as typed beside the assessed value', async () => {
  const { user } = await renderDetail();
  await pressButton(user, 'Edit notice');

  await saveNotice(user, { 'Market value': '461,250.75' });

  expect(screen.getByText('$184,500')).toBeOnTheScreen();
  expect(
    screen.getByText('Market value $461,250.75 on the notice'),
  ).toBeOnTheScreen();
});

test('shows no market value after it is erased', async () => {
  const { user } = await renderDetail({
    notices: [buildNotice({ marketValueCents: 46125000 })],
  });
  await pressButton(user, 'Edit notice');

  await saveNotice(user, { 'Market value': '' });

  expect(screen.queryByText(/Market value/)).not.toBeOnTheScreen();
});

test('opens every linked asset from the short list', async () => {
  const { user } = await renderDetail({
    assets: buildAssets(7, { noticeId: 'notice-1' }),
  });

  await pressButton(user, 'See all 7 assets');

  expect(listTexts(/^Asset \d+$/)).toHaveLength(7);
});

describe('deleting', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await renderDetail({
      assets: buildAssets(2, { noticeId: 'notice-1' }),
    }));
    await pressButton(user, 'Delete notice');
  });

  test('says how many flags go and how many assets are unlinked', () => {
    expect(
      screen.getByText(/deletes 1 flag and unlinks 2 assets/),
    ).toBeOnTheScreen();
  });

  test('keeps the notice on Cancel', async () => {
    await pressButton(user, 'Cancel');

    expect(screen.getByText('Linked assets (2)')).toBeOnTheScreen();
  });

  test('returns to a list without the notice', async () => {
    await pressButton(user, 'Delete');

    expect(screen.getByText('No notices yet')).toBeOnTheScreen();
  });

  test('leaves its assets unlinked and without flags', async () => {
    await pressButton(user, 'Delete');

    await openAsset(user, 'Asset 0001');
    expect(screen.getByText('No notice')).toBeOnTheScreen();
    expect(screen.getByText('Dispute points (0)')).toBeOnTheScreen();
  });
});

test('shows a total of unknown costs as not entered', async () => {
  await renderDetail({
    assets: buildAssets(2, { noticeId: 'notice-1' }),
    flags: [],
  });

  expect(screen.getByText('Not entered')).toBeOnTheScreen();
});
