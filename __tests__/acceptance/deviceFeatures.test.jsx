import { screen } from '@testing-library/react-native';
import {
  getLastPdfText,
  listNotificationTimes,
  listPhotoFiles,
} from '../support/deviceState';
import {
  TWO_MINUTES_MS,
  buildPhotos,
  editNoticeFields,
  openActiveNotice,
  renderAssetDetail,
  renderNoticeDetail,
  renderUnlockedApp,
} from '../support/deviceSteps';
import { createTestServices } from '../support/createTestServices';
import { buildAssets, buildFlag, buildNotice } from '../support/records';
import { launchApp, renderApp } from '../support/renderApp';
import { backgroundApp, fillFields, pressButton } from '../support/userSteps';

test('schedules one free reminder, at 9:00 seven days before a deadline 20 days ahead', async () => {
  const { user, services } = await renderApp({ entitlement: 'free' });
  await pressButton(user, 'Add your assessment notice');
  fillFields({
    'Assessed value': '184,500',
    'Field office': 'Travis Central Appraisal',
    'Appeal deadline': '2027-05-14',
  });

  await pressButton(user, 'Save notice');

  expect(listNotificationTimes(services)).toEqual(['2027-05-07T09:00']);
});

test('keeps only the 7-day and due-date reminders when a deadline moves from 40 to 10 days ahead', async () => {
  const { user, services } = await renderNoticeDetail({
    notices: [buildNotice({ appealDeadline: '2027-06-03' })],
  });
  expect(listNotificationTimes(services)).toHaveLength(4);

  await editNoticeFields(user, { 'Appeal deadline': '2027-05-04' });

  expect(listNotificationTimes(services)).toEqual([
    '2027-04-27T09:00',
    '2027-05-04T09:00',
  ]);
});

test('shares an evidence PDF with the assets, flags, assessed value and disclaimer while offline', async () => {
  const services = await createTestServices({
    notices: [buildNotice()],
    assets: buildAssets(3, { noticeId: 'notice-1' }),
    flags: [
      buildFlag({ assetId: 'asset-1' }),
      buildFlag({
        id: 'flag-2',
        type: 'duplicate_account',
        description: 'Billed twice.',
      }),
    ],
  });
  services.billing.setMode('fail');
  const { user } = await launchApp(services);
  await openActiveNotice(user);
  await pressButton(user, 'Generate evidence PDF');

  await pressButton(user, 'Create PDF');

  const pdfText = getLastPdfText(services);
  expect(pdfText).toMatch(/Asset 0001.*Asset 0002.*Asset 0003/s);
  expect(pdfText).toContain('Sold in March.');
  expect(pdfText).toContain('Billed twice.');
  expect(pdfText).toContain('$184,500.00');
  expect(pdfText).toContain(
    'Not a valuation, a filing, or legal or tax advice.',
  );
  expect(services.shareSheet.listSharedPaths()).toHaveLength(1);
});

test('prompts after 2 minutes in the background and keeps the content hidden on cancel', async () => {
  const { services } = await renderUnlockedApp();
  const authenticateUser = jest.spyOn(services.biometrics, 'authenticateUser');

  await backgroundApp(services, TWO_MINUTES_MS);

  expect(authenticateUser).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Travis Central Appraisal')).not.toBeOnTheScreen();
});

test('removes both photo files when their asset is deleted', async () => {
  const { user, services } = await renderAssetDetail({
    photos: buildPhotos(2),
  });
  await pressButton(user, 'Delete asset');
  expect(listPhotoFiles(services)).toHaveLength(2);

  await pressButton(user, 'Delete');

  expect(listPhotoFiles(services)).toEqual([]);
});
