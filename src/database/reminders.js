import { createId } from '../utils/createId';

function toReminder(row) {
  return { ...row, enabled: row.enabled === 1 };
}

/**
 * An existing row keeps its enabled value. systemId includes fireAt, so that
 * syncReminders cancels the notification of a previous fireAt as obsolete.
 */
export function upsertReminder(database, { noticeId, kind, fireAt }) {
  database.execute(
    `INSERT INTO Reminder (id, noticeId, kind, fireAt, systemId)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (noticeId, kind)
     DO UPDATE SET fireAt = excluded.fireAt, systemId = excluded.systemId`,
    [createId(), noticeId, kind, fireAt, `${noticeId}:${kind}:${fireAt}`],
  );
}

export function updateReminderEnabled(database, reminderId, isEnabled) {
  database.execute('UPDATE Reminder SET enabled = ? WHERE id = ?', [
    Number(isEnabled),
    reminderId,
  ]);
}

export function deleteReminderRow(database, reminderId) {
  database.execute('DELETE FROM Reminder WHERE id = ?', [reminderId]);
}

/** Includes the rows whose fireAt is null. */
export function listStoredReminders(database) {
  return database.execute('SELECT * FROM Reminder').map(toReminder);
}

/** Returns every reminder that has a fireAt, earliest first, with its notice's year and deadline. */
export function listReminders(database) {
  return database
    .execute(
      `SELECT Reminder.*, taxYear, appealDeadline
       FROM Reminder JOIN Notice ON Notice.id = noticeId
       WHERE fireAt IS NOT NULL ORDER BY fireAt, systemId`,
    )
    .map(toReminder);
}
