import fc from 'fast-check';
import { toMoneyText } from '../../src/domain/fieldRules';
import {
  formatCents,
  formatCentsWithDecimals,
  parseMoney,
} from '../../src/domain/money';
import MONEY_CASES from '../cases/money_input.json';

describe('parseMoney', () => {
  test.each(MONEY_CASES.filter(({ expectedError }) => !expectedError))(
    'reads $input as $expectedCents cents',
    ({ input, expectedCents }) => {
      expect(parseMoney(input)).toEqual({ cents: expectedCents });
    },
  );

  test.each(MONEY_CASES.filter(({ expectedError }) => expectedError))(
    'refuses $input as $expectedError',
    ({ input, expectedError }) => {
      expect(parseMoney(input)).toEqual({ error: expectedError });
    },
  );

  test.each([
    ['accounting padding', ' $   1,250.50 '],
    ['a tab and a Windows line break', '\t1250.50\r\n'],
    ['a byte order mark', '\ufeff1250.50'],
    ['text direction marks', '\u202d1,250.50\u202c'],
    ['a zero-width space', '$\u200b1,250.50'],
    ['full-width characters', '＄１，２５０．５０'],
    ['a US dollar prefix', 'US$1,250.50'],
    ['a currency suffix', '1,250.50 usd'],
  ])('reads an amount pasted with %s', (_, text) => {
    expect(parseMoney(text)).toEqual({ cents: 125050 });
  });

  test.each([
    ['\u22121,250', 'negative'],
    ['1,250.00-', 'negative'],
    ['$ (1,250.00)', 'negative'],
    ['1 250', 'ambiguous_separator'],
    ['2019\t450.00', 'ambiguous_separator'],
    ['450\n300', 'ambiguous_separator'],
    ['1.250.000', 'ambiguous_separator'],
    ['0,500', 'ambiguous_separator'],
    ['€1,250', 'not_a_number'],
    ['1.25E+05', 'not_a_number'],
    ['100-200', 'not_a_number'],
    ['40%', 'not_a_number'],
    ['$ -', 'not_a_number'],
    ['.', 'not_a_number'],
  ])('does not guess the amount of %j', (text, expectedError) => {
    expect(parseMoney(text)).toEqual({ error: expectedError });
  });
});

test.each([
  [0, '$0'],
  [5, '$0.05'],
  [100000, '$1,000'],
  [125050, '$1,250.50'],
  [999999999999, '$9,999,999,999.99'],
])('formatCents formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test('formatCentsWithDecimals prints the cents of a whole amount', () => {
  expect(formatCentsWithDecimals(100000)).toBe('$1,000.00');
});

test.each([
  ['a screen', formatCents],
  ['a PDF', formatCentsWithDecimals],
  ['a form field', toMoneyText],
])('every amount formatted for %s parses back to itself', (_, formatAmount) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999999999999 }), cents => {
      expect(parseMoney(formatAmount(cents))).toEqual({ cents });
    }),
    { seed: 20270424, numRuns: 500 },
  );
});
