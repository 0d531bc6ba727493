import { buildEvidenceHtml } from '../../src/pdf/evidenceHtml';
import BAKERY_SCHEDULE from '../cases/bakery_schedule.json';
import { getPageTexts } from './htmlText';
import {
  buildAsset,
  buildFlag,
  buildList,
  buildPdfInput,
  buildPhoto,
} from './pdfInputs';

function buildCoverText(overrides) {
  return getPageTexts(buildEvidenceHtml(buildPdfInput(overrides)))[0];
}

test('prints the business profile', () => {
  expect(buildCoverText()).toContain(
    'Cedar Street Machine Works 410 Cedar Street, Austin, TX 512-555-0142',
  );
});

test('prints a line for the owner when the profile is empty', () => {
  expect(buildCoverText({ settings: {} })).toContain(
    'evidence Owner Field office',
  );
});

test('prints the details of the notice', () => {
  expect(buildCoverText()).toContain(
    'Field office Travis Central Appraisal Account number P-0048213 State Texas Notice date April 15, 2027 Appeal deadline May 17, 2027',
  );
});

test('prints the market value beside the assessed value', () => {
  expect(buildCoverText({ notice: { marketValueCents: 46125000 } })).toContain(
    'Market value on the notice $461,250.00 Assessed value on the notice $184,500.00',
  );
});

test('prints the cost total beside the assessed value, with the label', () => {
  const { notice, assets } = BAKERY_SCHEDULE;

  expect(buildCoverText({ notice, assets })).toContain(
    "$150,000.00 Owner's cost total, 7 assets $181,321.00 user-entered figures, not a valuation",
  );
});

test('subtotals the assets by status', () => {
  expect(buildCoverText({ assets: BAKERY_SCHEDULE.assets })).toContain(
    'Misclassified 2 $111,195.00',
  );
});

test('counts null and absent costs as not entered, but not a zero cost', () => {
  const assets = [null, undefined, 0].map((originalCostCents, index) =>
    buildAsset(index, { originalCostCents }),
  );

  expect(buildCoverText({ assets })).toContain('2 assets have no cost entered');
});

test('prints no cost total when no asset has a cost', () => {
  const assets = [buildAsset(1, { originalCostCents: null })];

  expect(buildCoverText({ assets })).toContain(
    "Owner's cost total, 1 asset Not entered",
  );
});

test('indexes each exhibit with its pages', () => {
  const coverText = buildCoverText({
    assets: buildList(50, buildAsset),
    flags: [buildFlag()],
    photos: [buildPhoto()],
  });

  expect(coverText).toContain(
    '1 Dispute points (1) 2 2 Asset list (50) 3–4 3 Cost by category and year acquired 5 4 Photos (1) 6',
  );
});

test('numbers the exhibits without the empty ones', () => {
  expect(buildCoverText({ assets: [buildAsset(1)] })).toContain(
    'Contents Page 1 Asset list (1) 2',
  );
});

test('shifts the page numbers when a long profile moves the index to page 2', () => {
  const longText = 'W'.repeat(120);
  const input = buildPdfInput({
    notice: { fieldOffice: longText, accountNumber: longText },
    settings: {
      businessName: longText,
      businessAddress: longText,
      businessPhone: longText,
    },
    assets: [buildAsset(1)],
    flags: [buildFlag()],
  });

  const pageTexts = getPageTexts(buildEvidenceHtml(input));

  expect(pageTexts[1]).toContain('1 Dispute points (1) 3');
  expect(pageTexts[2]).toContain('Exhibit 1 Dispute points');
});
