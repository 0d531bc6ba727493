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

export async function requestNotificationPermission(context) {
  const { services, store } = context;
  store.setState({
    notificationPermission: await services.notifications.requestPermission(),
  });
  syncDevice(context);
}
