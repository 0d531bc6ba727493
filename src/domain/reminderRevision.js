import {
  buildAnnualReminders,
  buildReminderSchedule,
  willFireAfter,
} from './reminderSchedule';

/**
 * Returns the [{ kind, fireAt }] that a notice must store after a change,
 * given its storedReminders. The result is the same when applied twice.
 */
export function reviseReminders({
  notice,
  storedReminders,
  entitlement,
  now,
  hasDeadlineChanged,
}) {
  const fireAtByKind = new Map();
  const addReminder = ({ kind, fireAt }) => fireAtByKind.set(kind, fireAt);

  // A switched-off reminder keeps its row with a null fireAt, so that it is
  // still off when a later change schedules its kind again.
  storedReminders
    .filter(reminder => !reminder.enabled)
    .forEach(({ kind }) => addReminder({ kind, fireAt: null }));

  buildReminderSchedule(notice, entitlement, now).forEach(addReminder);

  // A stored annual reminder outlives the deadline.
  if (storedReminders.some(({ kind }) => kind === 'annual')) {
    buildAnnualReminders(notice, entitlement, now).forEach(addReminder);
  }

  // The elapsed free reminder stays, so that a deadline never gets a second one.
  if (!hasDeadlineChanged) {
    storedReminders
      .filter(({ kind, fireAt }) => kind === 'd1_free' && fireAt !== null)
      .filter(reminder => !willFireAfter(reminder, now))
      .forEach(addReminder);
  }

  return [...fireAtByKind].map(([kind, fireAt]) => ({ kind, fireAt }));
}
