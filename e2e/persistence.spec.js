import { expect } from '@playwright/test';
import { openPreview, test } from './support/preview';
import {
  fillFields,
  openAsset,
  openTab,
  pressButtons,
} from './support/userSteps';

test('keeps a new asset and its photo across a reload', async ({ page }) => {
  await openPreview(page, 'pro-empty');
  await openTab(page, 'Assets');
  await pressButtons(page, 'Add asset');
  await fillFields(page, { Name: 'Dough sheeter', 'Original cost': '4,250' });
  await pressButtons(
    page,
    'Add photo',
    'Take photo',
    'Save photo',
    'Save asset',
  );
  await openAsset(page, 'Dough sheeter');

  await page.reload();

  await openAsset(page, 'Dough sheeter');
  await expect(
    page.getByRole('button', { name: 'View photos' }).locator('img'),
  ).toHaveAttribute('src', /^data:image\/jpeg;base64,.+/);
});

test('keeps the settings across a reload', async ({ page }) => {
  await openPreview(page, 'pro-empty');
  await openTab(page, 'Settings');
  await pressButtons(page, 'Business details');
  await fillFields(page, { 'Business name': 'Mill Road Bakery' });
  await pressButtons(page, 'Save details');
  await openTab(page, 'Dashboard');

  await page.reload();

  await expect(page.getByText('Mill Road Bakery')).toBeVisible();
});
