import { expect, test } from '@playwright/test';
import { buildPdfInput } from '../__tests__/pdf/pdfInputs';
import STATE_REFERENCES from '../src/assets/stateReferences.json';
import { buildChecklistHtml } from '../src/pdf/checklistHtml';
import {
  buildLongestInput,
  WIDE_TEXT_PATTERNS,
} from './support/pdfLongestInput';
import { expectValidPages, printPdf } from './support/pdfPrint';
import { removeWhitespace } from './support/pdfText';

test('prints every state whole on three pages', async ({ page }) => {
  test.slow();
  for (const { code, windowText, boardText } of STATE_REFERENCES) {
    await test.step(code, async () => {
      const input = buildPdfInput({ notice: { stateCode: code } });

      const pdf = await printPdf(page, buildChecklistHtml(input), code);

      expectValidPages(pdf);
      expect(pdf.pageTexts.length).toBe(3);
      const printedText = removeWhitespace(pdf.text);
      expect(printedText).toContain(removeWhitespace(windowText));
      expect(printedText).toContain(removeWhitespace(boardText));
    });
  }
});

for (const [label, pattern] of Object.entries(WIDE_TEXT_PATTERNS)) {
  test(`fits the longest profile in ${label}`, async ({ page }) => {
    const checklist = buildChecklistHtml(buildLongestInput(pattern, 'MN'));

    expectValidPages(await printPdf(page, checklist));
  });
}
