import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import {
  PAID_REMINDER_TIMES,
  getWidgetEntry,
  listNotificationTimes,
} from '../../support/deviceState';
import { TODAY, buildNotice } from '../../support/records';
import { launchApp, renderApp } from '../../support/renderApp';
import { rejectNextCall } from '../../support/serviceFaults';
import {
  backgroundApp,
  fillFields,
  pressButton,
} from '../../support/userSteps';

describe('the notification permission banner', () => {
  const TITLE = 'Notifications are off';

  async function launchWithPermission(permission) {
    const services = await createTestServices({ notices: [buildNotice()] });
    services.notifications.setPermission(permission);
    return launchApp(services);
  }

  test('opens the system settings when the permission is denied', async () => {
    const { user, services } = await launchWithPermission('denied');

    await pressButton(user, `Settings: ${TITLE}`);

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test('requests a permission that was never requested', async () => {
    const { user } = await launchWithPermission('undetermined');

    await pressButton(user, `Turn on: ${TITLE}`);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('links to the system settings after the request is refused', async () => {
    const { user, services } = await launchWithPermission('undetermined');
    services.notifications.setPromptResult('denied');

    await pressButton(user, `Turn on: ${TITLE}`);

    expect(
      screen.getByRole('button', { name: `Settings: ${TITLE}` }),
    ).toBeOnTheScreen();
  });

  test('appears on foreground after the permission is revoked', async () => {
    const { services } = await launchWithPermission('granted');
    services.notifications.setPermission('denied');

    await backgroundApp(services, 10000);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('disappears, with the reminders registered again, once the permission is granted', async () => {
    const { services } = await launchWithPermission('denied');
    await services.notifications.cancelAllNotifications();
    services.notifications.setPermission('granted');

    await backgroundApp(services, 10000);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES);
  });
});

describe('when the scheduler rejects one of five reminders', () => {
  const TITLE = "Couldn't schedule a reminder";

  async function saveNoticeWithRejection() {
    const app = await renderApp();
    await pressButton(app.user, 'Add your assessment notice');
    fillFields({
      'Assessed value': '92,000',
      'Field office': 'North office',
      'Notice date': '2027-04-15',
      'Appeal deadline': '2027-06-03',
    });
    rejectNextCall(app.services.notifications, 'scheduleNotification');
    await pressButton(app.user, 'Save notice');
    return app;
  }

  test('saves the notice and reports the failure', async () => {
    await saveNoticeWithRejection();

    expect(screen.getByText('North office')).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('schedules the other four', async () => {
    const { services } = await saveNoticeWithRejection();

    expect(listNotificationTimes(services)).toHaveLength(4);
  });

  test('schedules the fifth on Retry', async () => {
    const { user, services } = await saveNoticeWithRejection();

    await pressButton(user, `Retry: ${TITLE}`);

    expect(listNotificationTimes(services)).toHaveLength(5);
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});

test('writes the widget file on Retry after a failed write', async () => {
  const services = await createTestServices({ notices: [buildNotice()] });
  rejectNextCall(services.widgets, 'writeTimeline');
  const { user } = await launchApp(services);

  await pressButton(user, "Retry: Couldn't update the widget");

  expect(getWidgetEntry(services, TODAY).daysLeft).toBe(23);
  expect(
    screen.queryByText("Couldn't update the widget"),
  ).not.toBeOnTheScreen();
});
