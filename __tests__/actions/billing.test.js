import { BILLING_DELAY_MS } from '../../dev/fakeBilling';
import {
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from '../../src/actions/billing';
import { applyAppState } from '../../src/actions/lifecycle';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import {
  PAID_REMINDER_TIMES,
  getWidgetEntry,
  listNotificationTimes,
} from '../support/deviceState';
import { TODAY, buildNotice } from '../support/records';
import {
  deferNextResult,
  rejectNextCall,
  suspendNextCall,
} from '../support/serviceFaults';

function startOnTier(entitlement) {
  return createStartedContext({ entitlement, notices: [buildNotice()] });
}

function getEntitlement({ store }) {
  return store.getState().settings.entitlement;
}

/** Waits long enough for a delayed store answer too. */
function foregroundApp(context) {
  applyAppState(context, 'active');
  return jest.advanceTimersByTimeAsync(BILLING_DELAY_MS);
}

test('caches a trial with its expiry and the time of the check', async () => {
  const context = await startOnTier('free');

  await purchaseProduct(context, 'annual');

  expect(await context.services.settingsStorage.readSettings()).toMatchObject({
    entitlement: 'pro',
    entitlementCheckedAt: '2027-04-24T15:00:00.000Z',
    entitlementExpiresAt: '2027-05-01T15:00:00.000Z',
  });
});

test('replaces the free reminder with the paid ones after a purchase', async () => {
  const context = await startOnTier('free');

  await purchaseProduct(context, 'annual');
  await flushPromises();

  expect(listNotificationTimes(context.services)).toEqual(PAID_REMINDER_TIMES);
});

test('keeps a lifetime purchase at a launch with the store unreachable', async () => {
  const context = await startOnTier('free');
  const { services } = context;
  await purchaseProduct(context, 'lifetime');
  services.billing.setMode('fail');

  const restartedContext = await restartWithoutScreens(services);

  expect(getEntitlement(restartedContext)).toBe('lifetime');
  expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES);
  expect(getWidgetEntry(services, TODAY).daysLeft).toBe(23);
});

test('does not lapse on the cached expiry date alone', async () => {
  const context = await startOnTier('free');
  await purchaseProduct(context, 'annual');
  context.services.billing.setMode('fail');
  context.services.clock.setNow('2027-05-02T10:00');

  await foregroundApp(context);

  expect(getEntitlement(context)).toBe('pro');
});

test.each(['fail', 'refuse', 'delay'])(
  'keeps the paid tier when the check runs in mode %s',
  async billingMode => {
    const context = await startOnTier('pro');
    context.services.billing.setEntitlement('free');
    context.services.billing.setMode(billingMode);

    await foregroundApp(context);

    expect(getEntitlement(context)).toBe('pro');
    expect(listNotificationTimes(context.services)).toEqual(
      PAID_REMINDER_TIMES,
    );
  },
);

test.each([{ entitlement: 'expired' }, {}, 'free', null])(
  'keeps the paid tier when the check resolves to %j',
  async answer => {
    const context = await startOnTier('pro');
    jest
      .spyOn(context.services.billing, 'getEntitlement')
      .mockResolvedValue(answer);

    await foregroundApp(context);

    expect(getEntitlement(context)).toBe('pro');
  },
);

test.each([
  ['getEntitlement', refreshEntitlement],
  ['restore', restorePurchases],
])(
  'ignores a free answer of %s that arrives after a newer purchase',
  async (methodName, startRequest) => {
    const context = await startOnTier('free');
    const resolveCall = deferNextResult(context.services.billing, methodName);
    const slowRequest = startRequest(context);
    await purchaseProduct(context, 'lifetime');

    resolveCall({ entitlement: 'free' });
    await slowRequest;

    expect(getEntitlement(context)).toBe('lifetime');
  },
);

test('applies a restore although a check answered free in the meantime', async () => {
  const context = await startOnTier('free');
  const resolveCall = deferNextResult(context.services.billing, 'restore');
  const slowRestore = restorePurchases(context);
  await refreshEntitlement(context);

  resolveCall({ entitlement: 'lifetime' });
  await slowRestore;

  expect(getEntitlement(context)).toBe('lifetime');
});

test('receives a purchase that succeeded after the timeout at the next check', async () => {
  const context = await startOnTier('free');
  context.services.billing.setMode('delay');
  await Promise.allSettled([
    purchaseProduct(context, 'lifetime'),
    jest.advanceTimersByTimeAsync(BILLING_DELAY_MS),
  ]);
  context.services.billing.setMode('succeed');

  await foregroundApp(context);

  expect(getEntitlement(context)).toBe('lifetime');
});

test('recovers a purchase after a kill before the cache write', async () => {
  const context = await startOnTier('free');
  suspendNextCall(context.services.settingsStorage, 'writeSettings');
  purchaseProduct(context, 'lifetime');
  await flushPromises();

  const restartedContext = await restartWithoutScreens(context.services);

  expect(getEntitlement(restartedContext)).toBe('lifetime');
});

test('grants a purchase whose cache write fails', async () => {
  const context = await startOnTier('free');
  rejectNextCall(context.services.settingsStorage, 'writeSettings');

  await purchaseProduct(context, 'lifetime');

  expect(getEntitlement(context)).toBe('lifetime');
});
