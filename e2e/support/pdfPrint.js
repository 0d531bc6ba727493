import { expect, test } from '@playwright/test';
import { PDF_DISCLAIMER } from '../../src/pdf/layout/document';
import { extractPdfText } from './pdfText';

/** Runs in the browser. Returns one message for each overflow. */
function findOverflows() {
  const pagesOverFooter = [...document.querySelectorAll('.page')].filter(
    section =>
      section.querySelector('.content').getBoundingClientRect().bottom >
      section.querySelector('footer').getBoundingClientRect().top,
  );
  const overflowingElements = [...document.querySelectorAll('.page *')].filter(
    element => element.scrollWidth > element.clientWidth,
  );
  return [
    ...pagesOverFooter.map(
      section =>
        `Too tall: ${section.querySelector('.pageNumber').textContent}`,
    ),
    ...overflowingElements.map(
      element => `Too wide: ${element.textContent.slice(0, 60)}`,
    ),
  ];
}

/** Prints a builder's result to the test's output directory. */
export async function printPdf(page, { html, pageCount }, fileName = 'print') {
  const path = test.info().outputPath(`${fileName}.pdf`);
  await page.setContent(html);
  const overflows = await page.evaluate(findOverflows);
  await page.pdf({ path, format: 'Letter' });
  const text = extractPdfText(path);
  return {
    text,
    pageTexts: text.split('\f').slice(0, -1),
    expectedPageCount: pageCount,
    overflows,
  };
}

/** Asserts no overflow, the builder's page count, and a footer on every page. */
export function expectValidPages({ pageTexts, expectedPageCount, overflows }) {
  expect(overflows).toEqual([]);
  expect(pageTexts.length).toBe(expectedPageCount);
  const pagesWithoutFooter = pageTexts.filter(
    (pageText, index) =>
      !pageText.includes(PDF_DISCLAIMER) ||
      !pageText.includes(`Page ${index + 1} of ${expectedPageCount}`),
  );
  expect(pagesWithoutFooter).toEqual([]);
}
