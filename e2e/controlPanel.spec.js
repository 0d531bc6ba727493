import { expect } from '@playwright/test';
import { openPreview, test } from './support/preview';
import { openTab, pressButtons, toggleSwitch } from './support/userSteps';

// A window this wide shows the phone frame and the panel.
test.use({ viewport: { width: 1280, height: 960 } });

test.beforeEach(({ page }) => openPreview(page, 'pro'));

function getPhone(page) {
  return page.getByTitle('AppealBinder app').contentFrame();
}

async function setDeviceOption(page, groupName, optionName) {
  await pressButtons(page.getByRole('group', { name: groupName }), optionName);
  // Ends the short background period that follows each change of an option.
  await page.clock.fastForward('00:01');
}

test('switches the scenario', async ({ page }) => {
  await page.getByRole('link', { name: 'Restaurant' }).click();

  await expect(getPhone(page).getByText('Juniper Lane Kitchen')).toBeVisible();
});

test('advances the countdown in the app and the widget', async ({ page }) => {
  await pressButtons(page, '+7 days');

  await expect(getPhone(page).getByLabel('16 days left')).toBeVisible();
  await expect(page.getByText('Appeal due in 16 days')).toBeVisible();
});

test('resets the scenario', async ({ page }) => {
  await pressButtons(page, '+7 days');
  await getPhone(page).getByLabel('16 days left').waitFor();

  await pressButtons(page, 'Reset data');

  await expect(getPhone(page).getByLabel('23 days left')).toBeVisible();
});

test('lapses the subscription', async ({ page }) => {
  await setDeviceOption(page, 'Store', 'Lapse');

  await expect(page.getByText('Upgrade to show countdown')).toBeVisible();
});

test('denies notifications', async ({ page }) => {
  await setDeviceOption(page, 'Notifications', 'Denied');

  await expect(getPhone(page).getByText('Notifications are off')).toBeVisible();
});

test('opens the notice of a pending notification', async ({ page }) => {
  await page.getByRole('button', { name: 'Apr 28, 2027' }).click();

  await expect(getPhone(page).getByText('May 28, 2027')).toBeVisible();
});

test('locks the app after two minutes in the background', async ({ page }) => {
  const phone = getPhone(page);
  await openTab(phone, 'Settings');
  await toggleSwitch(phone, 'App lock');
  await setDeviceOption(page, 'Unlock result', 'Cancel');

  await pressButtons(page, 'Background for 2 minutes');

  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
});
