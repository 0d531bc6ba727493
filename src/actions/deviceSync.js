import { listNotices } from '../database/notices';
import { listReminders } from '../database/reminders';
import { parseLocalDateTime } from '../domain/calendarDate';
import { toCalendarDate } from '../domain/deadline';
import {
  buildNotificationText,
  willFireAfter,
} from '../domain/reminderSchedule';
import { buildWidgetTimeline } from '../domain/widgetTimeline';
import { rebuildAllReminders } from './reminderRows';

// Notifee documents a limit of 50 on Android; iOS keeps 64.
const MAX_SCHEDULED_NOTIFICATIONS = 50;
// Notifee throws for a timestamp that elapses before the call reaches it.
const MIN_LEAD_TIME_MS = 5000;

function toNotification(reminder) {
  return {
    ...buildNotificationText(reminder),
    id: reminder.systemId,
    noticeId: reminder.noticeId,
    timestamp: parseLocalDateTime(reminder.fireAt).getTime(),
  };
}

/**
 * Registers every expected notification again, even a listed one: Android
 * lists ids whose alarms a force-stop or a restore has removed.
 */
async function syncReminders({ database, notifications, clock }) {
  const scheduledIds = await notifications.listScheduledIds();
  const now = clock.getNow();
  const expectedNotifications = listReminders(database)
    .filter(reminder => reminder.enabled && willFireAfter(reminder, now))
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
    .map(toNotification);
  const expectedIds = expectedNotifications.map(({ id }) => id);

  // allSettled lets one rejection leave the other calls unaffected.
  const cancelResults = await Promise.allSettled(
    scheduledIds
      .filter(id => !expectedIds.includes(id))
      .map(id => notifications.cancelNotification(id)),
  );
  const scheduleResults = await Promise.allSettled(
    expectedNotifications
      .filter(({ timestamp }) => timestamp - now.getTime() > MIN_LEAD_TIME_MS)
      .map(notification => notifications.scheduleNotification(notification)),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    ({ status }) => status === 'rejected',
  );
  if (failure) {
    throw failure.reason;
  }
}

export function writeWidgetTimeline({ services, store }, notices) {
  return services.widgets.writeTimeline(
    buildWidgetTimeline({
      notices,
      entitlement: store.getState().settings.entitlement,
      today: toCalendarDate(services.clock.getNow()),
    }),
  );
}

function syncWidget(context) {
  return writeWidgetTimeline(context, listNotices(context.services.database));
}

/**
 * Makes the notifications and the widget file match the database. It never
 * rejects: the Dashboard shows a failure, and the next run repairs it.
 */
export function syncDevice(context) {
  const { services, store, enqueueDeviceSync } = context;
  return enqueueDeviceSync(async () => {
    try {
      // The entitlement is stored outside SQLite, so its change cannot share a
      // transaction with the Reminder rows.
      rebuildAllReminders(context);
      await syncReminders(services);
      store.setState({ hasReminderSyncFailed: false });
    } catch {
      store.setState({ hasReminderSyncFailed: true });
    }
    try {
      await syncWidget(context);
      store.setState({ hasWidgetSyncFailed: false });
    } catch {
      store.setState({ hasWidgetSyncFailed: true });
    }
  });
}
