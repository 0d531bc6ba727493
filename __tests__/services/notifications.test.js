import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createNotifications } from '../../src/services/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const REMINDER = {
  id: 'reminder-1',
  title: '7 days left',
  body: 'Your 2027 appeal deadline is May 17.',
  timestamp: Date.UTC(2027, 4, 10, 14),
  noticeId: 'notice-1',
};

let notifications;

function setSystemSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

async function scheduleReminder(overrides) {
  await notifications.scheduleNotification({ ...REMINDER, ...overrides });
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitEvent(methodName, notification, type = EventType.PRESS) {
  const [handleEvent] = notifee[methodName].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPress(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemSettings();
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
  ])('maps %s to %s', async (statusName, expectedPermission) => {
    setSystemSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('is denied when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('follows the answer to a request', async () => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await notifications.requestPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  test('posts a tappable notification to the channel it creates', async () => {
    const { notification } = await scheduleReminder();

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notification).toMatchObject({
      id: REMINDER.id,
      title: REMINDER.title,
      body: REMINDER.body,
      android: { channelId: channel.id, pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
  ])('uses %s when exact alarms are %s', async (typeName, settingName) => {
    setSystemSettings({ alarm: AndroidNotificationSetting[settingName] });

    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.timestamp,
      alarmManager: { type: AlarmType[typeName] },
    });
  });

  test('turns a synchronous validation error into a rejection', async () => {
    notifee.createTriggerNotification.mockImplementationOnce(() => {
      throw new Error("'trigger.timestamp' date must be in the future.");
    });

    await expect(notifications.scheduleNotification(REMINDER)).rejects.toThrow(
      'future',
    );
  });

  test('lists the trigger ids', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue([REMINDER.id]);

    expect(await notifications.listScheduledIds()).toEqual([REMINDER.id]);
  });

  test('cancels one trigger by id', async () => {
    await notifications.cancelNotification(REMINDER.id);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
  });

  test('cancels displayed notifications together with triggers', async () => {
    await notifications.cancelAllNotifications();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('presses', () => {
  let notification;

  beforeEach(async () => {
    ({ notification } = await scheduleReminder());
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers the noticeId of a press from %s',
    async methodName => {
      const { listener } = await subscribeListener();

      await emitEvent(methodName, notification);

      expect(listener.mock.calls).toEqual([['notice-1']]);
    },
  );

  test('delivers the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });

    const { listener } = await subscribeListener();

    expect(listener.mock.calls).toEqual([['notice-1']]);
  });

  test('delivers a press that came before the subscription', async () => {
    await emitEvent('onBackgroundEvent', notification);

    const { listener } = await subscribeListener();

    expect(listener.mock.calls).toEqual([['notice-1']]);
  });

  test('delivers a cold-start press once across paths and listeners', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await emitEvent('onBackgroundEvent', notification);

    const firstSubscription = await subscribeListener();
    const secondSubscription = await subscribeListener();

    expect(firstSubscription.listener).toHaveBeenCalledTimes(1);
    expect(secondSubscription.listener).not.toHaveBeenCalled();
  });

  test('delivers a second press after the id is rescheduled', async () => {
    const { listener } = await subscribeListener();
    await emitEvent('onForegroundEvent', notification);
    const rescheduled = await scheduleReminder({
      timestamp: Date.UTC(2028, 0),
    });

    await emitEvent('onForegroundEvent', rescheduled.notification);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a delivery event', async () => {
    const { listener } = await subscribeListener();

    await emitEvent('onForegroundEvent', notification, EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops delivering after unsubscribe', async () => {
    const { listener, unsubscribe } = await subscribeListener();
    unsubscribe();

    await emitEvent('onForegroundEvent', notification);

    expect(listener).not.toHaveBeenCalled();
  });
});
