import moment from 'moment';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Parses in UTC, where every day has 24 hours. */
export function parseCalendarDate(calendarDate) {
  return moment.utc(calendarDate, CALENDAR_DATE_FORMAT, true);
}

export function addDays(calendarDate, dayCount) {
  return parseCalendarDate(calendarDate)
    .add(dayCount, 'days')
    .format(CALENDAR_DATE_FORMAT);
}

/** February 29 maps to February 28 of a common year. */
export function addYears(calendarDate, yearCount) {
  return parseCalendarDate(calendarDate)
    .add(yearCount, 'years')
    .format(CALENDAR_DATE_FORMAT);
}

export function getYear(calendarDate) {
  return Number(calendarDate.slice(0, 4));
}

/** Converts a wall-clock "YYYY-MM-DDTHH:mm" to a Date in the current time zone. */
export function parseLocalDateTime(localDateTime) {
  return moment(localDateTime, 'YYYY-MM-DDTHH:mm', true).toDate();
}

/** "April 29, 2027" */
export function formatLongDate(calendarDate) {
  return parseCalendarDate(calendarDate).format('MMMM D, YYYY');
}

/** "Apr 29, 2027" */
export function formatMediumDate(calendarDate) {
  return parseCalendarDate(calendarDate).format('MMM D, YYYY');
}

/** Formats the local date of an ISO 8601 instant as "Apr 29, 2027". */
export function formatInstantAsDate(instant) {
  return moment(new Date(instant)).format('MMM D, YYYY');
}

/** "Apr 29" */
export function formatMonthAndDay(calendarDate) {
  return parseCalendarDate(calendarDate).format('MMM D');
}

/** Omits the year when calendarDate is in the year of today. */
export function formatShortDate(calendarDate, today) {
  return getYear(calendarDate) === getYear(today)
    ? formatMonthAndDay(calendarDate)
    : formatMediumDate(calendarDate);
}

/** "Thursday" */
export function formatWeekday(calendarDate) {
  return parseCalendarDate(calendarDate).format('dddd');
}
