import {
  parseAssetFormValues,
  toAssetFormValues,
} from '../../../src/domain/schemas/asset';
import { TODAY, buildAsset } from '../../support/records';

function parseAsset(formValues) {
  return parseAssetFormValues(
    { ...toAssetFormValues(buildAsset()), ...formValues },
    TODAY,
  );
}

test('converts a stored asset to form values and back without a change', () => {
  const { id, ...fields } = buildAsset({
    status: 'disposed_ghost',
    acquisitionYear: 2019,
    originalCostCents: 125050,
    quantity: 1200,
    disposalDate: '2027-03-02',
    location: 'Bay 4   Row 2',
    tag: '000417',
    noticeId: 'notice-1',
    notes: 'Sold.\nStill on the roll.',
  });

  expect(parseAsset(toAssetFormValues(fields))).toEqual(fields);
});

test('stores an empty cost as unknown', () => {
  expect(parseAsset({ originalCost: ' ' }).originalCostCents).toBeNull();
});

test('stores a cost of zero as zero', () => {
  expect(parseAsset({ originalCost: '0' }).originalCostCents).toBe(0);
});

test('trims the spaces and line break around a pasted name', () => {
  expect(parseAsset({ name: '\u00a0Band saw\r\n' }).name).toBe('Band saw');
});

test('refuses a name of only spaces', () => {
  expect(() => parseAsset({ name: ' \u00a0 ' })).toThrow('Enter a name');
});

test('counts an emoji as one character', () => {
  const name = '🚚'.repeat(80);

  expect(parseAsset({ name })).toMatchObject({ name });
});

describe.each([
  ['name', 80, 'Use at most 80 characters. This has 81.'],
  ['location', 120, 'Use at most 120 characters. This has 121.'],
  ['tag', 120, 'Use at most 120 characters. This has 121.'],
  ['notes', 5000, 'Use at most 5,000 characters. This has 5,001.'],
])('%s, limited to %i characters', (fieldName, maxLength, expectedMessage) => {
  test('accepts text at the limit', () => {
    const formValues = { [fieldName]: 'x'.repeat(maxLength) };

    expect(parseAsset(formValues)).toMatchObject(formValues);
  });

  test('refuses longer text with a message that names the limit', () => {
    const formValues = { [fieldName]: 'x'.repeat(maxLength + 1) };

    expect(() => parseAsset(formValues)).toThrow(expectedMessage);
  });
});

test.each([
  ['the earliest year', '1900', 1900],
  ['the current year', '2027', 2027],
  ['a year in full-width digits', '２０１９', 2019],
  ['a year pasted with text direction marks', '\u200e2019\u200e', 2019],
])('accepts %s', (_, text, expectedYear) => {
  expect(parseAsset({ acquisitionYear: text }).acquisitionYear).toBe(
    expectedYear,
  );
});

test.each(['1899', '2028', '19', "'19", '3/2019', '2019.5'])(
  'refuses the acquisition year %s',
  acquisitionYear => {
    expect(() => parseAsset({ acquisitionYear })).toThrow(
      'Enter a year from 1900 to 2027',
    );
  },
);

test('accepts a quantity with a thousands separator', () => {
  expect(parseAsset({ quantity: '1,200' }).quantity).toBe(1200);
});

test.each(['0', '-2', '1.5', '1,5', '4 pcs', '1000000'])(
  'refuses the quantity %s',
  quantity => {
    expect(() => parseAsset({ quantity })).toThrow(
      'Enter a whole number from 1 to 999,999',
    );
  },
);

test.each([
  ['12k', 'Enter the amount in digits'],
  ['-5', 'Enter an amount of 0 or more'],
  ['12,50', 'Use commas for thousands and a period for cents'],
  ['1.250', 'Use at most two digits after the period'],
  ['10000000000', 'Enter an amount up to $9,999,999,999.99'],
])('explains why the cost %s is refused', (originalCost, expectedMessage) => {
  expect(() => parseAsset({ originalCost })).toThrow(expectedMessage);
});

test('drops the disposal date of an asset that is in use', () => {
  const formValues = { status: 'in_use', disposalDate: '2027-03-02' };

  expect(parseAsset(formValues).disposalDate).toBeNull();
});
