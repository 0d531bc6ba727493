import { purchaseProduct, refreshEntitlement } from '../../src/actions/billing';
import { deleteNotice, setNoticeStatus } from '../../src/actions/notices';
import { setReminderEnabled } from '../../src/actions/reminders';
import { listReminders } from '../../src/database/reminders';
import { addDays } from '../../src/domain/calendarDate';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import {
  PAID_REMINDER_TIMES,
  listNotificationTimes,
} from '../support/deviceState';
import { buildNotice } from '../support/records';
import { readTable } from '../support/testDatabase';

const DATED_NOTICE = buildNotice({ noticeDate: '2027-04-15' });

function listStoredTimes({ database }) {
  return listReminders(database).map(({ fireAt }) => fireAt);
}

async function startWithFirstReminderDisabled() {
  const context = await createStartedContext({ notices: [buildNotice()] });
  const [firstReminder] = listReminders(context.services.database);
  setReminderEnabled(context, firstReminder.id, false);
  await flushPromises();
  return context;
}

test('fires at 9:00 local time when daylight saving starts before the deadline', async () => {
  setTimeZone('America/Los_Angeles');

  const { services } = await createStartedContext({
    entitlement: 'free',
    now: '2027-03-01T12:00',
    notices: [buildNotice({ appealDeadline: '2027-03-18' })],
  });

  expect(services.notifications.listScheduled()).toMatchObject([
    { timestamp: Date.parse('2027-03-11T17:00Z') },
  ]);
});

test('moves the reminders to 9:00 of a new time zone at the next launch', async () => {
  setTimeZone('America/New_York');
  const { services } = await createStartedContext({ notices: [buildNotice()] });
  setTimeZone('Pacific/Honolulu');

  await restartWithoutScreens(services);

  expect(services.notifications.listScheduled().at(-1)).toMatchObject({
    timestamp: Date.parse('2027-05-17T19:00Z'),
    body: 'Your 2027 appeal is due May 17, 2027.',
  });
});

test('cancels every reminder of a deleted notice and no other', async () => {
  const context = await createStartedContext({
    notices: [DATED_NOTICE, buildNotice({ id: 'notice-2' })],
  });

  deleteNotice(context, 'notice-1');
  await flushPromises();

  expect(listNotificationTimes(context.services)).toEqual(PAID_REMINDER_TIMES);
});

test.each(['filed', 'closed'])(
  'keeps only the annual reminder of a %s notice',
  async status => {
    const context = await createStartedContext({ notices: [DATED_NOTICE] });

    setNoticeStatus(context, 'notice-1', status);
    await flushPromises();

    expect(listNotificationTimes(context.services)).toEqual([
      '2028-04-15T09:00',
    ]);
  },
);

test('schedules the deadline reminders of a reopened notice', async () => {
  const context = await createStartedContext({
    notices: [buildNotice({ status: 'filed' })],
  });

  setNoticeStatus(context, 'notice-1', 'open');
  await flushPromises();

  expect(listNotificationTimes(context.services)).toEqual(PAID_REMINDER_TIMES);
});

test('schedules no second free reminder at a launch after the first has fired', async () => {
  const { services } = await createStartedContext({
    entitlement: 'free',
    notices: [buildNotice()],
  });
  services.clock.setNow('2027-05-10T09:05');

  await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual([]);
});

test('gives each open notice only the free reminder after a lapse', async () => {
  const { services } = await createStartedContext({
    notices: [
      DATED_NOTICE,
      buildNotice({ id: 'notice-2', appealDeadline: '2027-06-30' }),
      buildNotice({ id: 'notice-3', status: 'filed' }),
    ],
  });
  services.billing.setMode('lapse');

  await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual([
    '2027-05-10T09:00',
    '2027-06-23T09:00',
  ]);
  expect(readTable(services.database, 'Reminder')).toMatchObject([
    { kind: 'd1_free' },
    { kind: 'd1_free' },
  ]);
});

test('keeps a reminder disabled through a lapse and a new purchase', async () => {
  const context = await startWithFirstReminderDisabled();
  context.services.billing.setMode('lapse');
  await refreshEntitlement(context);
  await flushPromises();

  await purchaseProduct(context, 'annual');
  await flushPromises();

  expect(listNotificationTimes(context.services)).toEqual(
    PAID_REMINDER_TIMES.slice(1),
  );
});

test('registers only the enabled reminders after a restore without notifications', async () => {
  const { services } = await startWithFirstReminderDisabled();
  await services.notifications.cancelAllNotifications();

  await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES.slice(1));
});

describe('with 70 reminders', () => {
  const notices = Array.from({ length: 14 }, (_, index) => ({
    ...DATED_NOTICE,
    id: `notice-${index + 1}`,
    appealDeadline: addDays('2027-06-01', index),
  }));

  test('registers the earliest 50', async () => {
    const { services } = await createStartedContext({ notices });

    const storedTimes = listStoredTimes(services).sort();
    expect(storedTimes).toHaveLength(70);
    expect(listNotificationTimes(services)).toEqual(storedTimes.slice(0, 50));
  });

  test('registers the rest at a later launch', async () => {
    const { services } = await createStartedContext({ notices });
    const now = '2027-06-01T10:00';
    const remainingTimes = listStoredTimes(services).filter(time => time > now);
    services.clock.setNow(now);

    await restartWithoutScreens(services);

    expect(listNotificationTimes(services)).toEqual(remainingTimes);
  });
});
