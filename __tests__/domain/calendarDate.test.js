import {
  addDays,
  addYears,
  formatInstantAsDate,
  formatLongDate,
  formatShortDate,
  parseLocalDateTime,
} from '../../src/domain/calendarDate';

test.each([
  ['a daylight saving change', '2027-03-18', -7, '2027-03-11'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of a year', '2027-01-10', -30, '2026-12-11'],
])('adds days across %s', (_, calendarDate, dayCount, expectedDate) => {
  expect(addDays(calendarDate, dayCount)).toBe(expectedDate);
});

test('maps a leap day to February 28 of the next year', () => {
  expect(addYears('2028-02-29', 1)).toBe('2029-02-28');
});

test.each(['Pacific/Honolulu', 'Pacific/Guam'])(
  'formats a calendar date as the same day in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatLongDate('2027-04-09')).toBe('April 9, 2027');
  },
);

test('formats an instant as its local date', () => {
  setTimeZone('Pacific/Honolulu');

  expect(formatInstantAsDate('2027-04-10T05:00:00.000Z')).toBe('Apr 9, 2027');
});

test('omits the current year from a short date', () => {
  expect(formatShortDate('2027-05-17', '2027-04-24')).toBe('May 17');
});

test('includes any other year in a short date', () => {
  expect(formatShortDate('2028-01-05', '2027-12-30')).toBe('Jan 5, 2028');
});

test('reads a wall-clock time in the current time zone', () => {
  setTimeZone('America/Los_Angeles');

  const date = parseLocalDateTime('2027-03-11T09:00');

  expect(date.toISOString()).toBe('2027-03-11T17:00:00.000Z');
});
