import { reviseReminders } from '../../src/domain/reminderRevision';
import { TODAY, buildNotice } from '../support/records';

const FREE_REMINDER = { kind: 'd1_free', fireAt: '2027-05-10T09:00' };
const ANNUAL_REMINDER = { kind: 'annual', fireAt: '2028-04-15T09:00' };
const PAID_REMINDERS = [
  { kind: 'd14', fireAt: '2027-05-03T09:00' },
  { kind: 'd7', fireAt: '2027-05-10T09:00' },
  { kind: 'due', fireAt: '2027-05-17T09:00' },
  ANNUAL_REMINDER,
];

function reviseStoredReminders(
  storedReminders,
  { entitlement = 'pro', now = `${TODAY}T10:00`, ...noticeChanges } = {},
) {
  return reviseReminders({
    notice: buildNotice({ noticeDate: '2027-04-15', ...noticeChanges }),
    storedReminders: storedReminders.map(row => ({ enabled: true, ...row })),
    entitlement,
    now: new Date(now),
    hasDeadlineChanged: 'appealDeadline' in noticeChanges,
  });
}

test('returns the stored reminders when nothing has changed', () => {
  expect(reviseStoredReminders(PAID_REMINDERS)).toEqual(PAID_REMINDERS);
});

test('replaces the free reminder with the paid ones after a purchase', () => {
  expect(reviseStoredReminders([FREE_REMINDER])).toEqual(PAID_REMINDERS);
});

test('replaces the paid reminders with the free one after a lapse', () => {
  const reminders = reviseStoredReminders(PAID_REMINDERS, {
    entitlement: 'free',
  });

  expect(reminders).toEqual([FREE_REMINDER]);
});

test('adds no second free reminder after the first has fired', () => {
  const reminders = reviseStoredReminders([FREE_REMINDER], {
    entitlement: 'free',
    now: '2027-05-11T10:00',
  });

  expect(reminders).toEqual([FREE_REMINDER]);
});

test('schedules a fired free reminder again for a new deadline', () => {
  const reminders = reviseStoredReminders([FREE_REMINDER], {
    entitlement: 'free',
    now: '2027-05-11T10:00',
    appealDeadline: '2027-06-15',
  });

  expect(reminders).toEqual([{ kind: 'd1_free', fireAt: '2027-06-08T09:00' }]);
});

test.each([
  ['its deadline passes', { now: '2027-05-18T10:00' }],
  ['it is filed', { status: 'filed' }],
  ['it is closed', { status: 'closed' }],
])('keeps only the annual reminder of a notice after %s', (_, changes) => {
  expect(reviseStoredReminders(PAID_REMINDERS, changes)).toEqual([
    ANNUAL_REMINDER,
  ]);
});

test('adds no annual reminder once the deadline has passed', () => {
  expect(reviseStoredReminders([], { now: '2027-05-18T10:00' })).toEqual([]);
});

test('moves the annual reminder with the notice date', () => {
  const reminders = reviseStoredReminders(PAID_REMINDERS, {
    noticeDate: '2027-04-01',
  });

  expect(reminders).toContainEqual({
    kind: 'annual',
    fireAt: '2028-04-01T09:00',
  });
});

test('removes the annual reminder when the notice date is cleared', () => {
  const reminders = reviseStoredReminders(PAID_REMINDERS, { noticeDate: null });

  expect(reminders.map(({ kind }) => kind)).toEqual(['d14', 'd7', 'due']);
});

test('keeps a disabled reminder with a null fireAt while its kind is not scheduled', () => {
  const reminders = reviseStoredReminders(
    [{ ...ANNUAL_REMINDER, enabled: false }],
    {
      entitlement: 'free',
    },
  );

  expect(reminders).toContainEqual({ kind: 'annual', fireAt: null });
});
