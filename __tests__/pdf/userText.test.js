import fc from 'fast-check';
import { buildEvidenceHtml } from '../../src/pdf/evidenceHtml';
import USER_TEXT_CASES from '../cases/user_text.json';
import { getParagraphTexts } from './htmlText';
import { buildAsset, buildFlag, buildPdfInput, buildPhoto } from './pdfInputs';

function expectTextInEveryField(text) {
  const pdf = buildEvidenceHtml(
    buildPdfInput({
      notice: { fieldOffice: text, accountNumber: text, notes: text },
      assets: [
        buildAsset(1, { name: text, tag: text, location: text, notes: text }),
      ],
      flags: [buildFlag({ assetId: 'asset-1', description: text })],
      photos: [buildPhoto({ caption: text })],
      settings: {
        businessName: text,
        businessAddress: text,
        businessPhone: text,
      },
      includeNotes: true,
    }),
  );
  const getTexts = className => getParagraphTexts(pdf, className);

  expect(getTexts('ownerName')).toEqual([text]);
  expect(getTexts('ownerContact')).toEqual([text, text]);
  expect(getTexts('fieldValue').slice(0, 2)).toEqual([text, text]);
  expect(getTexts('entryDetail')).toEqual([`Asset 1, ${text} · Photo 1`, text]);
  expect(getTexts('entryText').join('')).toBe(text.repeat(3));
  expect(getTexts('assetName')).toEqual([text]);
  expect(getTexts('assetDetail')).toEqual([`Tag ${text} · ${text}`]);
  expect(getTexts('photoCaption')).toEqual([`Asset 1, ${text}`, text]);
  expect(getTexts('footerText')[0]).toBe(
    `${text} · Account ${text} · Tax year 2027`,
  );
}

test.each(USER_TEXT_CASES)('prints $label as typed', ({ text }) => {
  expectTextInEveryField(text);
});

test('prints any text as typed', () => {
  const unit = fc.oneof(
    fc.constantFrom('<', '>', '&', '"', '&lt;', '</p>', '<!--', '$&', '\n'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), expectTextInEveryField),
    { seed: 1 },
  );
});
