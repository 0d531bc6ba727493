import moment from 'moment';
import { CALENDAR_DATE_FORMAT, parseCalendarDate } from './calendarDate';
import { formatInteger } from './money';

const URGENT_DAY_COUNT = 7;
const FULL_RING_DAY_COUNT = 30;

/** Returns the local YYYY-MM-DD of a Date. */
export function toCalendarDate(date) {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

/** Both parameters are YYYY-MM-DD. The result is negative after the deadline. */
export function getDaysLeft(appealDeadline, today) {
  return parseCalendarDate(appealDeadline).diff(
    parseCalendarDate(today),
    'days',
  );
}

export function isUrgent(daysLeft) {
  return daysLeft <= URGENT_DAY_COUNT;
}

export function getRingFraction(daysLeft) {
  return Math.min(1, Math.max(0, daysLeft / FULL_RING_DAY_COUNT));
}

export function formatDaysLeftUnit(daysLeft) {
  return daysLeft === 1 ? 'day left' : 'days left';
}

export function formatDaysLeft(daysLeft) {
  if (daysLeft < 0) {
    return 'Passed';
  }
  return daysLeft === 0
    ? 'Due today'
    : `${formatInteger(daysLeft)} ${formatDaysLeftUnit(daysLeft)}`;
}
