import { screen } from '@testing-library/react-native';
import { buildAsset, buildNotice } from '../../support/records';
import {
  listTexts,
  openNotice,
  pickOption,
  saveAsset,
} from '../../support/recordSteps';
import { renderApp, restartApp } from '../../support/renderApp';
import { chooseOption, pressButton } from '../../support/userSteps';

const ASSETS = [
  ['Saw', 'Shop'],
  ['Cart', null],
  ['Desk', 'Office'],
  ['Drill', 'shop'],
].map(([name, location]) =>
  buildAsset({ id: name, name, location, noticeId: 'notice-1' }),
);
const NAME_PATTERN = /^(Saw|Cart|Desk|Drill|Bench lathe)$/;

async function openInventoryCheck(user) {
  await openNotice(user);
  await pressButton(user, 'Inventory check');
}

async function renderInventoryCheck(assets = ASSETS) {
  const app = await renderApp({ notices: [buildNotice()], assets });
  await openInventoryCheck(app.user);
  return app;
}

test("lists only the notice's assets, by location", async () => {
  await renderInventoryCheck([...ASSETS, buildAsset()]);

  expect(listTexts(NAME_PATTERN)).toEqual(['Desk', 'Drill', 'Saw', 'Cart']);
});

test('gives locations that differ only in case one heading', async () => {
  await renderInventoryCheck();

  expect(screen.getAllByRole('heading', { name: /^shop$/i })).toHaveLength(1);
});

test('narrows the list to one location', async () => {
  const { user } = await renderInventoryCheck();

  await pickOption(user, /^Location filter/, /^shop$/i);

  expect(listTexts(NAME_PATTERN)).toEqual(['Drill', 'Saw']);
});

test('keeps the progress across a restart', async () => {
  const firstRun = await renderInventoryCheck();
  await chooseOption(firstRun.user, 'Still here: Desk');
  await chooseOption(firstRun.user, 'Gone: Saw');

  const { user } = await restartApp(firstRun.services);
  await openInventoryCheck(user);

  expect(screen.getByText('2 of 4 checked')).toBeOnTheScreen();
  expect(listTexts(NAME_PATTERN)).toEqual(['Drill', 'Cart']);
});

test('shows an earlier answer under Checked', async () => {
  const { user } = await renderInventoryCheck();
  await chooseOption(user, 'Still here: Desk');

  await chooseOption(user, 'Checked');

  expect(screen.getByLabelText('Still here: Desk')).toBeChecked();
});

test('ends with a summary of the answers', async () => {
  const { user } = await renderInventoryCheck(ASSETS.slice(0, 3));
  await chooseOption(user, 'Still here: Desk');
  await chooseOption(user, 'Still here: Cart');
  await chooseOption(user, 'Gone: Saw');

  await pressButton(user, 'Save details');

  expect(screen.getByText('Check complete')).toBeOnTheScreen();
  expect(screen.getByText('2 assets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gone, 1 asset')).toBeOnTheScreen();
});

test('starts a new check without changing a status', async () => {
  const { user } = await renderInventoryCheck([
    {
      ...ASSETS[0],
      status: 'disposed_ghost',
      verifiedAt: '2027-04-20T15:00:00Z',
    },
  ]);

  await pressButton(user, 'Start a new check');
  await pressButton(user, 'Start');

  expect(screen.getByText('0 of 1 checked')).toBeOnTheScreen();
  expect(screen.getByText('Disposed/ghost')).toBeOnTheScreen();
});

test('offers to add an asset to a notice that has none', async () => {
  const { user } = await renderInventoryCheck([]);

  await pressButton(user, 'Add asset');
  await saveAsset(user, { Name: 'Saw' });

  expect(screen.getByText('0 of 1 checked')).toBeOnTheScreen();
});
