import { parseLocalDateTime } from '../../domain/calendarDate';

/** Uses local noon, which no daylight saving change moves to another date. */
export function getPickerDate(calendarDate) {
  return parseLocalDateTime(`${calendarDate}T12:00`);
}
