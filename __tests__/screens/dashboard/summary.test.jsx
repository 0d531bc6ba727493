import { screen, within } from '@testing-library/react-native';
import { buildAsset, buildFlag, buildNotice } from '../../support/records';
import { listTexts, pickOption } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

const RECORDS = {
  notices: [
    buildNotice(),
    buildNotice({
      id: 'notice-2',
      fieldOffice: 'Hays Central Appraisal',
      appealDeadline: '2027-06-03',
    }),
  ],
  assets: [
    ['Used saw', 'notice-1', 'in_use', 100000],
    ['Unpriced saw', 'notice-1', 'in_use', null],
    ['Sold saw', 'notice-1', 'disposed_ghost', 20000],
    ['Built-in saw', 'notice-1', 'misclassified', 3000],
    ['Branch saw', 'notice-2', 'in_use', 400],
    ['Spare saw', null, 'in_use', 50],
  ].map(([name, noticeId, status, originalCostCents]) =>
    buildAsset({ id: name, name, noticeId, status, originalCostCents }),
  ),
  flags: [
    buildFlag({ id: 'flag-1', assetId: 'Sold saw', userFigureCents: 7000 }),
    buildFlag({ id: 'flag-2', userFigureCents: 800 }),
    buildFlag({ id: 'flag-3', type: 'over_assessment' }),
    buildFlag({ id: 'flag-4', noticeId: 'notice-2' }),
  ],
};

let user;

beforeEach(async () => {
  ({ user } = await renderApp(RECORDS));
});

test('shows the year, value and office of the nearest open notice', () => {
  const card = within(screen.getByRole('button', { name: '23 days left' }));

  expect(card.getByText('2027 notice')).toBeOnTheScreen();
  expect(card.getByText('$184,500 assessed')).toBeOnTheScreen();
  expect(card.getByText('Travis Central Appraisal')).toBeOnTheScreen();
});

test('shows no amount but the assessed value and the cost total of all statuses', () => {
  expect(listTexts(/[$%]/)).toEqual([
    '$184,500 assessed',
    '$184,500',
    '$1,230',
  ]);
});

test('labels the figures as not a valuation', () => {
  expect(
    screen.getByText('user-entered figures, not a valuation'),
  ).toBeOnTheScreen();
});

test('says how many assets have no cost', () => {
  expect(screen.getByText('1 asset has no cost entered')).toBeOnTheScreen();
});

test("counts only the active notice's assets by status", () => {
  expect(screen.getByLabelText('In use, 2 assets')).toBeOnTheScreen();
  expect(screen.getByLabelText('Disposed/ghost, 1 asset')).toBeOnTheScreen();
  expect(screen.getByLabelText('Misclassified, 1 asset')).toBeOnTheScreen();
});

test("counts only the active notice's flags by type", () => {
  expect(screen.getByText('3 flagged')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ghost asset, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Over-assessment, 1')).toBeOnTheScreen();
});

test('agrees with the figures of the notice detail', async () => {
  await pressButton(user, '23 days left');

  expect(screen.getByText('$1,230')).toBeOnTheScreen();
  expect(screen.getByText('Linked assets (4)')).toBeOnTheScreen();
  expect(screen.getByText('Dispute points (3)')).toBeOnTheScreen();
});

test('opens the assets that a status count includes', async () => {
  await pressButton(user, 'In use, 2 assets');

  expect(listTexts(/ saw$/)).toEqual(['Unpriced saw', 'Used saw']);
});

test('opens the flags that a type count includes', async () => {
  await pressButton(user, 'Ghost asset, 2');

  expect(screen.getAllByText('Sold in March.')).toHaveLength(2);
});

test('lists the other open deadline with its days left', () => {
  expect(
    screen.getByRole('button', { name: /Hays Central/ }),
  ).toHaveTextContent(/40 days left/);
});

test('opens only the assets that are on no notice', async () => {
  await pressButton(user, 'Link: 1 asset is not linked');

  expect(listTexts(/ saw$/)).toEqual(['Spare saw']);
});

test('counts an asset once the user links it', async () => {
  await pressButton(user, 'Link: 1 asset is not linked');
  await pressButton(user, 'Select all');

  await pickOption(user, 'Link notice', /Travis Central/);
  await pressButton(user, 'Back');

  expect(screen.getByText('$1,230.50')).toBeOnTheScreen();
  expect(screen.queryByText(/not linked/)).not.toBeOnTheScreen();
});
