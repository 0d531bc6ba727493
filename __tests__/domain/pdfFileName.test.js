import fc from 'fast-check';
import { buildPdfFileName } from '../../src/domain/pdfFileName';

test.each([
  [null, 'Appeal-evidence-2027.pdf'],
  ['P-0048213', 'Appeal-evidence-2027-P-0048213.pdf'],
  ['12/345 678#9', 'Appeal-evidence-2027-12-345-678-9.pdf'],
  ['café 7', 'Appeal-evidence-2027-CAFE-7.pdf'],
  ['账户', 'Appeal-evidence-2027.pdf'],
])('names the PDF of account %p "%s"', (accountNumber, expectedName) => {
  expect(buildPdfFileName('evidence', { taxYear: 2027, accountNumber })).toBe(
    expectedName,
  );
});

test('returns a short ASCII name for any account number', () => {
  const accountNumbers = fc.string({
    unit: 'grapheme',
    maxLength: 120,
    size: 'max',
  });

  fc.assert(
    fc.property(accountNumbers, accountNumber => {
      expect(
        buildPdfFileName('checklist', { taxYear: 2027, accountNumber }),
      ).toMatch(/^Appeal-checklist-2027[A-Z0-9-]{0,81}\.pdf$/);
    }),
    { seed: 2027 },
  );
});
