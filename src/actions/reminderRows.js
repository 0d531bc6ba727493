import { listNotices } from '../database/notices';
import {
  deleteReminderRow,
  listStoredReminders,
  upsertReminder,
} from '../database/reminders';
import { runTransaction } from '../database/runTransaction';
import { reviseReminders } from '../domain/reminderRevision';

/** Call inside a transaction. Returns whether a Reminder row changed. */
export function rebuildNoticeReminders(
  { services, store },
  notice,
  {
    hasDeadlineChanged = false,
    allReminders = listStoredReminders(services.database),
  } = {},
) {
  const { database, clock } = services;
  const storedReminders = allReminders.filter(
    ({ noticeId }) => noticeId === notice.id,
  );
  const expectedReminders = reviseReminders({
    notice,
    storedReminders,
    entitlement: store.getState().settings.entitlement,
    now: clock.getNow(),
    hasDeadlineChanged,
  });
  const obsoleteReminders = storedReminders.filter(
    stored => !expectedReminders.some(({ kind }) => kind === stored.kind),
  );
  const changedReminders = expectedReminders.filter(
    ({ kind, fireAt }) =>
      !storedReminders.some(
        stored => stored.kind === kind && stored.fireAt === fireAt,
      ),
  );
  obsoleteReminders.forEach(({ id }) => deleteReminderRow(database, id));
  changedReminders.forEach(reminder =>
    upsertReminder(database, { ...reminder, noticeId: notice.id }),
  );
  return obsoleteReminders.length + changedReminders.length > 0;
}

/** Makes every notice's Reminder rows match the current entitlement. */
export function rebuildAllReminders(context) {
  const { database } = context.services;
  const allReminders = listStoredReminders(database);
  const changeResults = runTransaction(database, () =>
    listNotices(database).map(notice =>
      rebuildNoticeReminders(context, notice, { allReminders }),
    ),
  );
  if (changeResults.includes(true)) {
    context.store.getState().incrementDatabaseRevision();
  }
}
