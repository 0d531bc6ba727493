import { resetUnreadableSettings } from '../../src/actions/dataReset';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import { listNotificationTimes } from '../support/deviceState';
import { buildNotice } from '../support/records';
import { rejectNextCall } from '../support/serviceFaults';

let context;
let services;

beforeEach(async () => {
  ({ services } = await createStartedContext({
    notices: [buildNotice({ noticeDate: '2027-04-15' })],
  }));
  rejectNextCall(services.settingsStorage, 'readSettings');
  context = await restartWithoutScreens(services);
});

test("keeps a paid user's annual reminder for a passed deadline", async () => {
  services.clock.setNow('2027-06-01T10:00');

  await resetUnreadableSettings(context);
  await flushPromises();

  expect(listNotificationTimes(services)).toEqual(['2028-04-15T09:00']);
});

test('starts on the free tier when the store is unreachable', async () => {
  services.billing.setMode('fail');

  await resetUnreadableSettings(context);

  expect(context.store.getState()).toMatchObject({
    startupStatus: 'ready',
    settings: { entitlement: 'free' },
  });
});

test('returns to the error state when the storage still fails', async () => {
  rejectNextCall(services.settingsStorage, 'writeSettings');
  rejectNextCall(services.settingsStorage, 'readSettings');

  await expect(resetUnreadableSettings(context)).rejects.toThrow(
    'writeSettings',
  );

  expect(context.store.getState().startupStatus).toBe('settings_unreadable');
});
