import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createBufferedEmitter } from './createBufferedEmitter';

const CHANNEL = {
  id: 'reminders',
  name: 'Deadline reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android has no NOT_DETERMINED: it reports DENIED before the first request. */
async function resolvePermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

/** Without the permission, an exact alarm resolves and schedules nothing. */
async function getAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification({ id, title, body, timestamp, noticeId }) {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { noticeId, deliveryId: `${id}@${timestamp}` },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: await getAlarmType() },
    },
  );
}

/**
 * Call while the entry file is evaluated: Android delivers background events
 * to a headless task that mounts no component.
 */
export function createNotifications() {
  const pressEmitter = createBufferedEmitter();
  const pressedDeliveryIds = new Set();

  /** A cold-start tap can arrive as an event and as the initial notification. */
  function emitPressOnce({ data }) {
    if (!pressedDeliveryIds.has(data.deliveryId)) {
      pressedDeliveryIds.add(data.deliveryId);
      pressEmitter.emitValue(data.noticeId);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitPressOnce(detail.notification);
    }
  }

  function subscribeToPress(listener) {
    // Read here, not at creation: on Android it needs a started activity.
    notifee.getInitialNotification().then(initialNotification => {
      if (initialNotification) {
        emitPressOnce(initialNotification.notification);
      }
    });
    return pressEmitter.addListener(listener);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () =>
      resolvePermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      resolvePermission(await notifee.requestPermission()),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPress,
  };
}
