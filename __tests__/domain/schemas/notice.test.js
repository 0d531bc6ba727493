import {
  parseNoticeFormValues,
  toNoticeFormValues,
} from '../../../src/domain/schemas/notice';
import { TODAY, buildNotice } from '../../support/records';

function parseNotice(formValues) {
  return parseNoticeFormValues(
    { ...toNoticeFormValues(buildNotice()), ...formValues },
    TODAY,
  );
}

test('converts a stored notice to form values and back without a change', () => {
  const { id, status, ...fields } = buildNotice({
    assessedValueCents: 125050,
    marketValueCents: 0,
    accountNumber: '000417',
    noticeDate: '2027-04-01',
    notes: 'Bring:\n  - invoice',
  });

  expect(parseNotice(toNoticeFormValues(fields))).toEqual(fields);
});

test('stores blank optional fields as null', () => {
  expect(parseNotice({ marketValue: ' ', accountNumber: '\t' })).toMatchObject({
    marketValueCents: null,
    accountNumber: null,
    noticeDate: null,
  });
});

test.each([
  ['taxYear', 'Enter the tax year'],
  ['assessedValue', 'Enter the assessed value'],
  ['fieldOffice', 'Enter the office that sent the notice'],
  ['stateCode', 'Choose a state'],
  ['appealDeadline', 'Choose the appeal deadline'],
])('requires %s', (fieldName, expectedMessage) => {
  expect(() => parseNotice({ [fieldName]: '' })).toThrow(expectedMessage);
});

test.each([1990, 2028])('accepts the tax year %i', taxYear => {
  expect(parseNotice({ taxYear: String(taxYear) })).toMatchObject({ taxYear });
});

test.each(['1989', '2029', '27', '2026-27', '2e3'])(
  'refuses the tax year %s',
  taxYear => {
    expect(() => parseNotice({ taxYear })).toThrow(
      'Enter a year from 1990 to 2028',
    );
  },
);

test('accepts an assessed value of zero', () => {
  expect(parseNotice({ assessedValue: '0' }).assessedValueCents).toBe(0);
});

test('accepts a deadline on the notice date', () => {
  const dates = { noticeDate: '2027-05-17', appealDeadline: '2027-05-17' };

  expect(parseNotice(dates)).toMatchObject(dates);
});

test('refuses a deadline one day before the notice date', () => {
  const dates = { noticeDate: '2027-05-17', appealDeadline: '2027-05-16' };

  expect(() => parseNotice(dates)).toThrow('Deadline is before notice date');
});

test('refuses a date that does not exist', () => {
  expect(() => parseNotice({ appealDeadline: '2027-02-29' })).toThrow(
    'Choose a valid date',
  );
});

test.each([
  ['fieldOffice', 121, 'Use at most 120 characters'],
  ['accountNumber', 121, 'Use at most 120 characters'],
  ['notes', 5001, 'Use at most 5,000 characters'],
])('refuses %s of %i characters', (fieldName, length, expectedMessage) => {
  const formValues = { [fieldName]: 'x'.repeat(length) };

  expect(() => parseNotice(formValues)).toThrow(expectedMessage);
});
