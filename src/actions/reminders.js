import { updateReminderEnabled } from '../database/reminders';
import { writeRecords } from './context';
import { syncDevice } from './deviceSync';

export function setReminderEnabled(context, reminderId, isEnabled) {
  writeRecords(context, database =>
    updateReminderEnabled(database, reminderId, isEnabled),
  );
  syncDevice(context);
}

export async function refreshNotificationPermission({ services, store }) {
  store.setState({
    notificationPermission: await services.notifications.getPermission(),
  });
}

/** A failed request counts as denied, so the banner links to the system settings. */
export async function promptForNotifications(context) {
  const { services, store } = context;
  const notificationPermission = await services.notifications
    .requestPermission()
    .catch(() => 'denied');
  store.setState({ notificationPermission });
  syncDevice(context);
}
