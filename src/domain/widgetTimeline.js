import { listOpenNoticesByDeadline } from './activeNotice';
import { formatMonthAndDay, formatWeekday } from './calendarDate';
import {
  formatDaysLeft,
  formatDaysLeftUnit,
  getDaysLeft,
  getRingFraction,
  isUrgent,
} from './deadline';
import { formatCount } from './text';
import { isPaid } from './tierLimits';

const TIMELINE_DAY_COUNT = 366;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Sorted by deadline, then by newest taxYear. dayOffset counts from today. */
function listOpenDeadlines(notices, today) {
  const newestFirst = [...notices].sort(
    (first, second) => second.taxYear - first.taxYear,
  );
  return listOpenNoticesByDeadline(newestFirst).map(notice => ({
    dayOffset: getDaysLeft(notice.appealDeadline, today),
    taxYear: notice.taxYear,
    deadlineLabel: formatMonthAndDay(notice.appealDeadline),
    weekdayLabel: formatWeekday(notice.appealDeadline),
  }));
}

/** Returns the first deadline at or after dayOffset, or the latest once all have passed. */
function findNearestDeadline(deadlines, dayOffset) {
  const latestDeadline = deadlines[deadlines.length - 1];
  const minimumOffset = Math.min(dayOffset, latestDeadline.dayOffset);
  return deadlines.find(deadline => deadline.dayOffset >= minimumOffset);
}

/** Steps in UTC like addDays, whose parsing is too slow to repeat for every entry. */
function getEntryDate(today, dayOffset) {
  const timestamp = Date.parse(today) + dayOffset * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** A widget stacks figureLabel over unitLabel, or shows summaryLabel on one line. */
function buildCounterLabels(daysLeft) {
  if (daysLeft < 0) {
    return {
      figureLabel: 'Passed',
      unitLabel: '',
      summaryLabel: 'Appeal deadline passed',
    };
  }
  if (daysLeft === 0) {
    return {
      figureLabel: 'Due',
      unitLabel: 'today',
      summaryLabel: 'Appeal due today',
    };
  }
  return {
    figureLabel: String(daysLeft),
    unitLabel: formatDaysLeftUnit(daysLeft),
    summaryLabel: `Appeal due in ${formatCount(daysLeft, 'day')}`,
  };
}

function buildEntry(deadlines, today, dayOffset) {
  const deadline = findNearestDeadline(deadlines, dayOffset);
  const daysLeft = deadline.dayOffset - dayOffset;
  return {
    date: getEntryDate(today, dayOffset),
    daysLeft,
    taxYear: deadline.taxYear,
    deadlineLabel: deadline.deadlineLabel,
    weekdayLabel: deadline.weekdayLabel,
    ringFraction: getRingFraction(daysLeft),
    isUrgent: isUrgent(daysLeft),
    daysLeftLabel: formatDaysLeft(daysLeft),
    ...buildCounterLabels(daysLeft),
  };
}

/**
 * Builds the contents of the file that the native widgets read: one entry for
 * each date from today, so that the count advances while the app is closed.
 * entries is empty when isEntitled is false or no notice is open.
 */
export function buildWidgetTimeline({ notices, entitlement, today }) {
  const isEntitled = isPaid(entitlement);
  const deadlines = isEntitled ? listOpenDeadlines(notices, today) : [];
  if (deadlines.length === 0) {
    return { isEntitled, entries: [] };
  }
  const entries = Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayOffset) =>
    buildEntry(deadlines, today, dayOffset),
  );
  return { isEntitled, entries };
}
