import { formatShortDate } from '../../domain/calendarDate';
import { formatDaysLeft, getDaysLeft, isUrgent } from '../../domain/deadline';
import { listHearingEvents } from '../../domain/hearingEvents';
import { NOTICE_STATUS_LABELS } from '../../domain/labels';

/** Returns { label, icon, tone, daysLeft }. Only an open notice has daysLeft. */
export function getCountdown({ status, appealDeadline }, today) {
  if (status === 'filed') {
    return {
      label: NOTICE_STATUS_LABELS.filed,
      icon: 'check-bold',
      tone: 'success',
    };
  }
  if (status === 'closed') {
    return {
      label: NOTICE_STATUS_LABELS.closed,
      icon: 'archive-check-outline',
      tone: 'neutral',
    };
  }
  const daysLeft = getDaysLeft(appealDeadline, today);
  return {
    label: formatDaysLeft(daysLeft),
    icon: daysLeft < 0 ? 'calendar-remove-outline' : 'alarm',
    tone: isUrgent(daysLeft) ? 'danger' : 'primary',
    daysLeft,
  };
}

function getEventTone(daysLeft) {
  if (daysLeft < 0) {
    return 'neutral';
  }
  return isUrgent(daysLeft) ? 'danger' : 'primary';
}

/**
 * Returns [{ label, tone, isPast }] for a filed notice, such as "Hearing Jun 12".
 * The upcoming dates come first.
 */
export function describeHearingEvents(notice, today) {
  return listHearingEvents(notice)
    .map(({ label, date }) => ({
      label: `${label} ${formatShortDate(date, today)}`,
      tone: getEventTone(getDaysLeft(date, today)),
      isPast: date < today,
    }))
    .sort((first, second) => Number(first.isPast) - Number(second.isPast));
}
