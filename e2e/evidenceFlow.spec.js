import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import BAKERY from '../__tests__/cases/bakery_schedule.json';
import {
  ASSET_STATUS_LABELS,
  CATEGORY_LABELS,
  FLAG_TYPE_LABELS,
} from '../src/domain/labels';
import { PDF_DISCLAIMER } from '../src/pdf/layout/document';
import { extractPdfText } from './support/pdfText';
import { openPreview, test } from './support/preview';
import {
  chooseOption,
  fillFields,
  fillSearch,
  openAsset,
  openTab,
  pressButtons,
} from './support/userSteps';

const EXPECTED_ASSET_ROWS = [
  /Bakery equipment .+ 1996 +\$5,059\.00/,
  /Bakery equipment .+ 1995 +\$42,855\.00/,
  /construction paid in place of rent .+ \$18,739\.00/,
  /furniture, fixtures and equipment .+ \$15,872\.00/,
  /remaining construction .+ \$92,456\.00/,
  /Cash registers .+ \$3,475\.00/,
  /Computer .+ \$2,865\.00/,
];

async function completeOnboarding(page, stateName) {
  await pressButtons(page, 'Continue', 'Continue', 'Continue');
  await fillSearch(page, stateName);
  await chooseOption(page, stateName);
  await pressButtons(page, 'Allow notifications');
}

async function addNotice(page, notice) {
  await pressButtons(page, 'Add your assessment notice');
  await fillFields(page, {
    'Tax year': notice.taxYear,
    'Assessed value': notice.assessedValueCents / 100,
    'Field office': notice.fieldOffice,
    'Appeal deadline': notice.appealDeadline,
  });
  await pressButtons(page, 'Save notice');
}

async function addAsset(page, asset) {
  await pressButtons(page, 'Add asset');
  await fillFields(page, {
    Name: asset.name,
    'Year acquired': asset.acquisitionYear,
    'Original cost': asset.originalCostCents / 100,
  });
  await chooseOption(page, CATEGORY_LABELS[asset.category]);
  await chooseOption(page, ASSET_STATUS_LABELS[asset.status]);
  await pressButtons(page, 'Save asset');
  if (asset.status !== 'in_use') {
    await pressButtons(page, 'Not now');
  }
}

async function addFlag(page, flag) {
  await pressButtons(page, 'Flag dispute', /^Asset,/);
  await chooseOption(page, flag.assetName);
  await chooseOption(page, FLAG_TYPE_LABELS[flag.type]);
  await fillFields(page, { Description: flag.description });
  await pressButtons(page, 'Save flag');
}

/** Returns the path of the PDF, which the preview's share sheet downloads. */
async function createPdf(page) {
  const path = test.info().outputPath('evidence.pdf');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, 'Create PDF'),
  ]);
  await download.saveAs(path);
  return path;
}

test('goes from the first run to an evidence PDF of a real schedule', async ({
  page,
}) => {
  await openPreview(page, 'first-run');
  await completeOnboarding(page, 'Texas');
  await addNotice(page, BAKERY.notice);
  await openTab(page, 'Assets');
  for (const asset of BAKERY.assets) {
    await addAsset(page, asset);
  }
  await openTab(page, 'Dashboard');
  for (const flag of BAKERY.flags) {
    await addFlag(page, flag);
  }
  await expect(page.getByText('$181,321', { exact: true })).toBeVisible();

  await pressButtons(
    page,
    'Evidence PDF',
    'Start 7-day free trial',
    'Continue',
  );
  const text = extractPdfText(await createPdf(page));

  for (const expectedRow of EXPECTED_ASSET_ROWS) {
    expect(text).toMatch(expectedRow);
  }
  expect(text).toMatch(/Cost total, 7 assets +\$181,321\.00/);
  expect(text).toContain(PDF_DISCLAIMER);
  expect(text).toMatch(/Misclassified +2 +\$111,195\.00/);
  expect(
    text.match(/Construction work that is part of the building/g),
  ).toHaveLength(2);
});

test('prints a photo from the library in the evidence PDF', async ({
  page,
}) => {
  await openPreview(page, 'pro');
  // No sample photo has this size, so it identifies the image in the PDF.
  const buffer = await page.screenshot({
    clip: { x: 0, y: 0, width: 360, height: 270 },
  });
  await openAsset(page, 'Drill press');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Add photo', 'Choose from library'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer,
  });
  await fillFields(page, { Caption: 'Cracked table' });
  await pressButtons(page, 'Save photo', /^Notice,/, 'Generate evidence PDF');

  const path = await createPdf(page);

  expect(extractPdfText(path)).toContain('Cracked table');
  expect(
    execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }),
  ).toMatch(/image +360 +270 /);
});
