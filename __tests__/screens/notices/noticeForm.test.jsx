import { screen } from '@testing-library/react-native';
import { TODAY, buildNotice } from '../../support/records';
import {
  listTexts,
  openNotice,
  pickState,
  saveNotice,
} from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { readTable } from '../../support/testDatabase';
import { fillFields, pressButton } from '../../support/userSteps';

const REQUIRED_FIELDS = {
  'Assessed value': '184,500',
  'Field office': 'Travis Central Appraisal',
  'Appeal deadline': '2027-05-17',
};

async function renderNewForm(options) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Add your assessment notice');
  return app;
}

async function renderEditForm(fields) {
  const app = await renderApp({ notices: [buildNotice(fields)] });
  await openNotice(app.user);
  await pressButton(app.user, 'Edit notice');
  return app;
}

test('starts with this year and the default state', async () => {
  await renderNewForm();

  expect(screen.getByLabelText('Tax year')).toHaveDisplayValue('2027');
  expect(screen.getByLabelText('State, Texas')).toBeOnTheScreen();
});

test('stores every field', async () => {
  const { user, services } = await renderNewForm();
  await pickState(user, 'Georgia');

  await saveNotice(user, {
    'Tax year': '2026',
    'Assessed value': '$40,000.50',
    'Market value': '100,000',
    'Field office': ' Fulton County ',
    'Account number': '000417',
    'Notice date': '2027-04-02',
    'Appeal deadline': '2027-05-17',
    Notes: 'Second notice.',
  });

  expect(readTable(services.database, 'Notice')).toMatchObject([
    {
      taxYear: 2026,
      assessedValueCents: 4000050,
      marketValueCents: 10000000,
      fieldOffice: 'Fulton County',
      accountNumber: '000417',
      noticeDate: '2027-04-02',
      appealDeadline: '2027-05-17',
      stateCode: 'GA',
      status: 'open',
      notes: 'Second notice.',
    },
  ]);
});

test('reports each missing required field', async () => {
  const { user } = await renderNewForm();

  await saveNotice(user);

  expect(listTexts(/^(Enter|Choose) the /)).toEqual([
    'Enter the assessed value',
    'Enter the office that sent the notice',
    'Choose the appeal deadline',
  ]);
});

test('refuses a deadline before the notice date', async () => {
  const { user, services } = await renderNewForm();

  await saveNotice(user, { ...REQUIRED_FIELDS, 'Notice date': '2027-05-18' });

  expect(screen.getByText('Deadline is before notice date')).toBeOnTheScreen();
  expect(readTable(services.database, 'Notice')).toEqual([]);
});

test('saves the kept input once the reversed notice date is cleared', async () => {
  const { user } = await renderNewForm();
  await saveNotice(user, { ...REQUIRED_FIELDS, 'Notice date': '2027-05-18' });

  await pressButton(user, 'Clear notice date');
  await saveNotice(user);

  expect(screen.getByText('$184,500 assessed')).toBeOnTheScreen();
});

test.each([
  ['2027-04-23', ['Deadline passed']],
  [TODAY, []],
])('warns about the deadline %s with %j', async (deadline, expectedTexts) => {
  await renderNewForm();

  fillFields({ 'Appeal deadline': deadline });

  expect(listTexts('Deadline passed')).toEqual(expectedTexts);
});

test('saves a past deadline and marks it on the detail', async () => {
  const { user } = await renderEditForm();

  await saveNotice(user, { 'Appeal deadline': '2027-04-23' });

  expect(screen.getByText('Apr 23, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
});

test('changes only the edited field of a filed notice', async () => {
  const fields = { status: 'filed', hearingDate: '2027-06-12' };
  const { user, services } = await renderEditForm(fields);

  await saveNotice(user, { Notes: 'Mailed.' });

  expect(readTable(services.database, 'Notice')).toMatchObject([
    buildNotice({ ...fields, notes: 'Mailed.' }),
  ]);
});

describe.each(['Pacific/Honolulu', 'Pacific/Guam'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('shows the chosen deadline on the Dashboard', async () => {
    const { user } = await renderNewForm({ now: '2027-04-01T20:00' });
    fillFields(REQUIRED_FIELDS);

    await saveNotice(user, { 'Appeal deadline': '2027-04-09' });

    expect(screen.getByText('Appeal by Apr 9')).toBeOnTheScreen();
  });

  test('shows the stored deadline in the form', async () => {
    await renderEditForm({ appealDeadline: '2027-04-09' });

    expect(screen.getByText('April 9, 2027')).toBeOnTheScreen();
  });
});
