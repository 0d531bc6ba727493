import { expect, test } from '@playwright/test';
import USER_TEXT_CASES from '../__tests__/cases/user_text.json';
import {
  buildFlag,
  buildList,
  buildPdfInput,
  buildVariedAsset,
} from '../__tests__/pdf/pdfInputs';
import { MAX_CENTS } from '../src/domain/money';
import { buildEvidenceHtml } from '../src/pdf/evidenceHtml';
import {
  buildLongestInput,
  WIDE_TEXT_PATTERNS,
} from './support/pdfLongestInput';
import { expectValidPages, printPdf } from './support/pdfPrint';
import { removeWhitespace } from './support/pdfText';

const PRINTABLE_ASCII_PATTERN = /^[\s!-~]+$/;

function printEvidence(page, overrides) {
  return printPdf(page, buildEvidenceHtml(buildPdfInput(overrides)));
}

for (const assetCount of [0, 3, 400, 5000]) {
  test(`prints each of ${assetCount} assets once`, async ({ page }) => {
    test.slow(assetCount === 5000);
    const assets = buildList(assetCount, buildVariedAsset);

    const pdf = await printEvidence(page, { assets });

    expectValidPages(pdf);
    expect(pdf.text.match(/Workbench \d+|EQ-\d+/g) ?? []).toEqual(
      assets.flatMap(asset => [asset.name, asset.tag]),
    );
  });
}

for (const [label, pattern] of Object.entries(WIDE_TEXT_PATTERNS)) {
  test(`fits every field at its limit in ${label}`, async ({ page }) => {
    expectValidPages(await printEvidence(page, buildLongestInput(pattern)));
  });
}

test('prints every character of 80-character names', async ({ page }) => {
  const assets = buildList(120, number =>
    buildVariedAsset(number, { name: '冰'.repeat(80) }),
  );

  const pdf = await printEvidence(page, { assets });

  expectValidPages(pdf);
  expect(pdf.text.match(/冰/g).length).toBe(120 * 80);
});

test('fits the largest amounts in every acquisition year', async ({ page }) => {
  const assets = buildList(1270, number =>
    buildVariedAsset(number, {
      acquisitionYear: 1900 + (number % 127),
      originalCostCents: MAX_CENTS,
    }),
  );

  const pdf = await printEvidence(page, {
    notice: { assessedValueCents: MAX_CENTS, marketValueCents: MAX_CENTS },
    assets,
  });

  expectValidPages(pdf);
  expect(pdf.pageTexts[0]).toContain('$12,699,999,999,987.30');
});

test('continues an 80-line description on the next page', async ({ page }) => {
  const lines = buildList(80, number => `Chair ${number} is worn.`);

  const pdf = await printEvidence(page, {
    flags: [buildFlag(), buildFlag({ description: lines.join('\n') })],
  });

  expectValidPages(pdf);
  expect(pdf.text.match(/Chair \d+ is worn\./g)).toEqual(lines);
  expect(pdf.pageTexts[2]).toContain('Ghost asset (continued)');
});

test('prints text that resembles markup as typed', async ({ page }) => {
  // pdftotext reorders or recomposes other scripts. Jest covers those cases.
  const texts = USER_TEXT_CASES.map(({ text }) => text).filter(text =>
    PRINTABLE_ASCII_PATTERN.test(text),
  );

  const pdf = await printEvidence(page, {
    flags: texts.map(description => buildFlag({ description })),
  });

  const printedText = removeWhitespace(pdf.text);
  const missingLines = texts
    .flatMap(text => text.split('\n'))
    .filter(line => !printedText.includes(removeWhitespace(line)));
  expect(missingLines).toEqual([]);
});
