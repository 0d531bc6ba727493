import { purchaseProduct, refreshEntitlement } from '../../src/actions/billing';
import { applyAppState } from '../../src/actions/lifecycle';
import { deleteNotice, setNoticeStatus } from '../../src/actions/notices';
import {
  createStartedContext,
  flushPromises,
  restartWithoutScreens,
} from '../support/createTestServices';
import { getWidgetEntry } from '../support/deviceState';
import { TODAY, buildNotice } from '../support/records';

const notices = [buildNotice({ accountNumber: 'P-48213', notes: 'Private' })];

test('writes the days left and the tax year at launch', async () => {
  const { services } = await createStartedContext({ notices });

  expect(getWidgetEntry(services, TODAY)).toMatchObject({
    daysLeft: 23,
    taxYear: 2027,
  });
});

test('writes no amount or user text', async () => {
  const { services } = await createStartedContext({ notices });

  expect(JSON.stringify(services.widgets.getTimeline())).not.toMatch(
    /184,?500|48213|Travis|Private/,
  );
});

test('covers the following midnights without another launch', async () => {
  const { services } = await createStartedContext({
    notices,
    now: '2027-05-16T10:00',
  });

  expect(getWidgetEntry(services, '2027-05-17').daysLeftLabel).toBe(
    'Due today',
  );
  expect(getWidgetEntry(services, '2027-05-18').daysLeftLabel).toBe('Passed');
});

test('starts the countdown after a purchase', async () => {
  const context = await createStartedContext({ notices, entitlement: 'free' });

  await purchaseProduct(context, 'annual');
  await flushPromises();

  expect(getWidgetEntry(context.services, TODAY).daysLeft).toBe(23);
});

test('removes the entitlement and the countdown after a lapse', async () => {
  const context = await createStartedContext({ notices });
  context.services.billing.setMode('lapse');

  await refreshEntitlement(context);
  await flushPromises();

  expect(context.services.widgets.getTimeline()).toEqual({
    isEntitled: false,
    entries: [],
  });
});

test('counts to the next open deadline once the nearest is filed', async () => {
  const laterNotice = buildNotice({
    id: 'notice-2',
    appealDeadline: '2027-06-03',
  });
  const context = await createStartedContext({
    notices: [...notices, laterNotice],
  });

  setNoticeStatus(context, 'notice-1', 'filed');
  await flushPromises();

  expect(getWidgetEntry(context.services, TODAY).daysLeft).toBe(40);
});

test('removes the countdown of a deleted notice', async () => {
  const context = await createStartedContext({ notices });

  deleteNotice(context, 'notice-1');
  await flushPromises();

  expect(context.services.widgets.getTimeline().entries).toEqual([]);
});

test('rewrites a missing file at the next launch', async () => {
  const { services } = await createStartedContext({ notices });
  await services.widgets.writeTimeline(null);

  await restartWithoutScreens(services);

  expect(getWidgetEntry(services, TODAY).daysLeft).toBe(23);
});

test('covers an earlier date on foreground after the clock is set back', async () => {
  const context = await createStartedContext({ notices });
  context.services.clock.setNow('2027-04-23T22:00');

  applyAppState(context, 'active');
  await flushPromises();

  expect(getWidgetEntry(context.services, '2027-04-23').daysLeft).toBe(24);
});
