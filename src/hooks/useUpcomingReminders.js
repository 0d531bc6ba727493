import { listReminders } from '../database/reminders';
import { willFireAfter } from '../domain/reminderSchedule';
import { useActionContext } from './useActionContext';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the reminders whose fireAt is in the future, earliest first, including disabled ones. */
export function useUpcomingReminders() {
  const now = useActionContext().services.clock.getNow();
  return useDatabaseQuery(listReminders).filter(reminder =>
    willFireAfter(reminder, now),
  );
}
