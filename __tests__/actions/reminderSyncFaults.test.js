import { editNotice } from '../../src/actions/notices';
import { getNotice } from '../../src/database/notices';
import { toNoticeFormValues } from '../../src/domain/schemas/notice';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import { getWidgetEntry, listNotificationTimes } from '../support/deviceState';
import { TODAY, buildNotice } from '../support/records';
import { rejectNextCall, suspendNextCall } from '../support/serviceFaults';

const NEW_DEADLINE = '2027-05-04';
const NEW_REMINDER_TIMES = ['2027-04-27T09:00', '2027-05-04T09:00'];

let context;
let services;

beforeEach(async () => {
  context = await createStartedContext({ notices: [buildNotice()] });
  services = context.services;
});

function changeDeadline(appealDeadline) {
  const formValues = toNoticeFormValues(
    getNotice(services.database, 'notice-1'),
  );
  editNotice(context, 'notice-1', { ...formValues, appealDeadline });
  return flushPromises();
}

test('matches the database at the launch after a kill between the save and the scheduling', async () => {
  suspendNextCall(services.notifications, 'listScheduledIds');
  await changeDeadline(NEW_DEADLINE);

  await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual(NEW_REMINDER_TIMES);
});

test("keeps only the last deadline's reminders when an earlier edit schedules slowly", async () => {
  const resumeCall = suspendNextCall(
    services.notifications,
    'scheduleNotification',
  );
  await changeDeadline('2027-06-30');
  await changeDeadline(NEW_DEADLINE);

  resumeCall();
  await flushPromises();

  expect(listNotificationTimes(services)).toEqual(NEW_REMINDER_TIMES);
});

test('leaves no reminder of the old deadline when rescheduling is rejected', async () => {
  rejectNextCall(services.notifications, 'scheduleNotification');

  await changeDeadline(NEW_DEADLINE);

  expect(listNotificationTimes(services)).toEqual(NEW_REMINDER_TIMES.slice(1));
});

test('schedules the new reminders when a cancellation is rejected', async () => {
  rejectNextCall(services.notifications, 'cancelNotification');

  await changeDeadline(NEW_DEADLINE);

  expect(listNotificationTimes(services)).toEqual(
    expect.arrayContaining(NEW_REMINDER_TIMES),
  );
});

test('updates the widget when the scheduler fails', async () => {
  rejectNextCall(services.notifications, 'listScheduledIds');

  await changeDeadline(NEW_DEADLINE);

  expect(getWidgetEntry(services, TODAY).daysLeft).toBe(10);
});

test('registers a reminder again at launch although the system still lists it', async () => {
  const scheduleNotification = jest.spyOn(
    services.notifications,
    'scheduleNotification',
  );

  await restartWithoutScreens(services);

  expect(scheduleNotification).toHaveBeenCalledTimes(3);
});

test('keeps a reminder that is due one second after a launch', async () => {
  services.clock.setNow('2027-05-17T08:59:59');

  await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual(['2027-05-17T09:00']);
});

test('keeps only the later reminders at a launch after one was missed', async () => {
  services.clock.setNow('2027-05-10T13:00');

  const { store } = await restartWithoutScreens(services);

  expect(listNotificationTimes(services)).toEqual(['2027-05-17T09:00']);
  expect(store.getState().hasReminderSyncFailed).toBe(false);
});
