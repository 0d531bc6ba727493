import { screen } from '@testing-library/react-native';
import { buildFlaggedAssetRecords, buildNotice } from '../../support/records';
import { listTexts, saveNotice } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userSteps';

test('shows the first notice after it is added from the empty list', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Notices');
  await pressButton(user, 'Add your assessment notice');

  await saveNotice(user, {
    'Assessed value': '9,000',
    'Field office': 'Hays County',
    'Appeal deadline': '2027-05-17',
  });

  expect(screen.getByText('1 open of 1')).toBeOnTheScreen();
  expect(screen.getByText('Hays County')).toBeOnTheScreen();
});

test('groups the notices by year, the newest first', async () => {
  const { user } = await renderApp({
    notices: [2026, 2027, 2026].map((taxYear, index) =>
      buildNotice({
        id: `notice-${index}`,
        fieldOffice: `Office ${index}`,
        taxYear,
      }),
    ),
  });

  await openTab(user, 'Notices');

  expect(listTexts(/^(\d{4}|Office \d)$/)).toEqual([
    '2027',
    'Office 1',
    '2026',
    'Office 2',
    'Office 0',
  ]);
});

test('shows the value, days left and record counts of a notice', async () => {
  const { user } = await renderApp(buildFlaggedAssetRecords());

  await openTab(user, 'Notices');

  expect(screen.getByText('$184,500')).toBeOnTheScreen();
  expect(screen.getByText('23 days left')).toBeOnTheScreen();
  expect(screen.getByText('1 asset · 1 flag')).toBeOnTheScreen();
});
