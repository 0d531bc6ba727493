import {
  addDays,
  addYears,
  formatLongDate,
  formatShortDate,
  parseLocalDateTime,
} from './calendarDate';
import { toCalendarDate } from './deadline';
import { isPaid } from './tierLimits';

const DAYS_BEFORE_BY_PAID_KIND = { d30: 30, d14: 14, d7: 7, due: 0 };

function buildReminder(kind, calendarDate) {
  return { kind, fireAt: `${calendarDate}T09:00` };
}

export function willFireAfter({ fireAt }, now) {
  return fireAt !== null && parseLocalDateTime(fireAt) > now;
}

export function formatReminderTime({ fireAt }, today) {
  const [calendarDate] = fireAt.split('T');
  return `${formatShortDate(calendarDate, today)} at 9:00 AM`;
}

function buildFreeReminders(appealDeadline, now) {
  return [7, 1]
    .map(daysBefore =>
      buildReminder('d1_free', addDays(appealDeadline, -daysBefore)),
    )
    .filter(reminder => willFireAfter(reminder, now))
    .slice(0, 1);
}

function buildPaidReminders(appealDeadline, now) {
  return Object.entries(DAYS_BEFORE_BY_PAID_KIND)
    .map(([kind, daysBefore]) =>
      buildReminder(kind, addDays(appealDeadline, -daysBefore)),
    )
    .filter(reminder => willFireAfter(reminder, now));
}

function buildDeadlineReminders({ status, appealDeadline }, entitlement, now) {
  if (status === 'filed' || status === 'closed') {
    return [];
  }
  return isPaid(entitlement)
    ? buildPaidReminders(appealDeadline, now)
    : buildFreeReminders(appealDeadline, now);
}

export function buildAnnualReminders({ noticeDate }, entitlement, now) {
  if (!noticeDate || !isPaid(entitlement)) {
    return [];
  }
  const reminder = buildReminder('annual', addYears(noticeDate, 1));
  return willFireAfter(reminder, now) ? [reminder] : [];
}

/** Returns [{ kind, fireAt }] for a new notice. fireAt is local wall-clock time. */
export function buildReminderSchedule(notice, entitlement, now) {
  if (notice.appealDeadline < toCalendarDate(now)) {
    return [];
  }
  return [
    ...buildDeadlineReminders(notice, entitlement, now),
    ...buildAnnualReminders(notice, entitlement, now),
  ];
}

/** Notifications bypass the app lock, so the text has only the year and the date. */
export function buildNotificationText({ kind, taxYear, appealDeadline }) {
  if (kind === 'annual') {
    return {
      title: 'Watch for your new assessment notice',
      body: `Your ${taxYear} notice is dated one year ago today.`,
    };
  }
  return {
    title:
      kind === 'due' ? 'Appeal deadline is today' : 'Appeal deadline ahead',
    body: `Your ${taxYear} appeal is due ${formatLongDate(appealDeadline)}.`,
  };
}
