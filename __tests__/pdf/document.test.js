import { buildChecklistHtml } from '../../src/pdf/checklistHtml';
import { buildEvidenceHtml } from '../../src/pdf/evidenceHtml';
import { PDF_DISCLAIMER } from '../../src/pdf/layout/document';
import { getPageTexts } from './htmlText';
import { buildAsset, buildFlag, buildPdfInput, buildPhoto } from './pdfInputs';

describe.each([
  ['the evidence PDF', buildEvidenceHtml],
  ['the checklist PDF', buildChecklistHtml],
])('%s', (_, buildHtml) => {
  function buildPdf(overrides) {
    return buildHtml(
      buildPdfInput({
        assets: [buildAsset(1)],
        flags: [buildFlag()],
        photos: [buildPhoto()],
        ...overrides,
      }),
    );
  }

  test('has the footer on each of its pageCount pages', () => {
    const pdf = buildPdf();

    const pageTexts = getPageTexts(pdf);

    expect(pageTexts).toHaveLength(pdf.pageCount);
    pageTexts.forEach((text, index) => {
      expect(text).toContain(
        'Cedar Street Machine Works · Account P-0048213 · Tax year 2027',
      );
      expect(text).toContain(
        `Page ${index + 1} of ${pdf.pageCount} ${PDF_DISCLAIMER}`,
      );
    });
  });

  test('prints the evidence due date and the hearing date', () => {
    const notice = { evidenceDueDate: '2027-06-08', hearingDate: '2027-06-22' };

    expect(getPageTexts(buildPdf({ notice }))[0]).toContain(
      'Evidence due June 8, 2027 Hearing date June 22, 2027',
    );
  });

  test('prints the stored deadline in a time zone west of UTC', () => {
    setTimeZone('Pacific/Honolulu');

    expect(getPageTexts(buildPdf())[0]).toContain(
      'Appeal deadline May 17, 2027',
    );
  });

  test.each([null, undefined])('omits optional fields that are %s', value => {
    const pdf = buildPdf({
      notice: {
        accountNumber: value,
        noticeDate: value,
        hearingDate: value,
        marketValueCents: value,
      },
      settings: { businessName: value, businessPhone: value },
    });

    expect(getPageTexts(pdf)[0]).not.toMatch(
      /null|undefined|NaN|Account|Notice date|Hearing date|Market value on/,
    );
  });

  test('allows only inline styles and data images', () => {
    expect(buildPdf().html).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`,
    );
  });
});
