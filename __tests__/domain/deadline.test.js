import {
  formatDaysLeft,
  getDaysLeft,
  getRingFraction,
  isUrgent,
  toCalendarDate,
} from '../../src/domain/deadline';
import DAYS_LEFT_CASES from '../cases/days_left.json';

test.each(DAYS_LEFT_CASES)(
  'counts $expectedDaysLeft days to $appealDeadline at $now in $timeZone',
  ({ timeZone, now, appealDeadline, expectedDaysLeft }) => {
    setTimeZone(timeZone);

    const daysLeft = getDaysLeft(appealDeadline, toCalendarDate(new Date(now)));

    expect(daysLeft).toBe(expectedDaysLeft);
  },
);

test.each([
  [2, '2 days left'],
  [1, '1 day left'],
  [0, 'Due today'],
  [-1, 'Passed'],
])('labels a count of %i as "%s"', (daysLeft, expectedLabel) => {
  expect(formatDaysLeft(daysLeft)).toBe(expectedLabel);
});

test('treats a deadline as urgent from 7 days before it', () => {
  expect([8, 7, 0].map(isUrgent)).toEqual([false, true, true]);
});

test.each([
  [-3, 0],
  [15, 0.5],
  [30, 1],
  [90, 1],
])('fills the ring at %i days left to %d', (daysLeft, expectedFraction) => {
  expect(getRingFraction(daysLeft)).toBe(expectedFraction);
});
