import { parseLocalDateTime } from '../../src/domain/calendarDate';
import {
  buildNotificationText,
  buildReminderSchedule,
  formatReminderTime,
  willFireAfter,
} from '../../src/domain/reminderSchedule';
import scheduleCases from '../cases/reminder_schedule.json';
import { TODAY, buildNotice } from '../support/records';

function listKinds(noticeFields, entitlement, now = `${TODAY}T10:00`) {
  return buildReminderSchedule(
    buildNotice(noticeFields),
    entitlement,
    new Date(now),
  ).map(({ kind }) => kind);
}

describe('buildReminderSchedule', () => {
  test.each(scheduleCases)(
    'schedules a $entitlement deadline of $appealDeadline at $now in $timeZone',
    ({ timeZone, now, entitlement, expected, ...notice }) => {
      setTimeZone(timeZone);

      const schedule = buildReminderSchedule(
        notice,
        entitlement,
        new Date(now),
      );

      expect(
        schedule.map(({ kind, fireAt }) => ({
          kind,
          fireAt: parseLocalDateTime(fireAt).toISOString(),
        })),
      ).toEqual(expected);
    },
  );

  test('returns fireAt as local wall-clock time', () => {
    const now = new Date(`${TODAY}T10:00`);

    expect(buildReminderSchedule(buildNotice(), 'free', now)).toEqual([
      { kind: 'd1_free', fireAt: '2027-05-10T09:00' },
    ]);
  });

  test('has no free reminder from 9:00 on the day before the deadline', () => {
    expect(listKinds({}, 'free', '2027-05-16T09:00')).toEqual([]);
  });

  test.each(['free', 'pro'])(
    'is empty for a past deadline on the %s tier',
    entitlement => {
      const fields = { noticeDate: '2027-03-24', appealDeadline: '2027-04-23' };

      expect(listKinds(fields, entitlement)).toEqual([]);
    },
  );

  test.each(['filed', 'closed'])(
    'has only the annual reminder for a %s notice',
    status => {
      expect(listKinds({ status, noticeDate: '2027-04-15' }, 'pro')).toEqual([
        'annual',
      ]);
    },
  );
});

describe('willFireAfter', () => {
  test.each([
    ['2027-05-10T09:00', '2027-05-10T08:59:59', true],
    ['2027-05-10T09:00', '2027-05-10T09:00:00', false],
    [null, '2027-05-10T08:59:59', false],
  ])('for fireAt %s at %s is %s', (fireAt, now, expected) => {
    expect(willFireAfter({ fireAt }, new Date(now))).toBe(expected);
  });
});

describe('formatReminderTime', () => {
  test.each([
    ['2027-05-10T09:00', 'May 10 at 9:00 AM'],
    ['2028-04-15T09:00', 'Apr 15, 2028 at 9:00 AM'],
  ])('formats %s as "%s"', (fireAt, expectedText) => {
    expect(formatReminderTime({ fireAt }, TODAY)).toBe(expectedText);
  });
});

describe('buildNotificationText', () => {
  test('names the tax year and the deadline', () => {
    const { body } = buildNotificationText({ ...buildNotice(), kind: 'd7' });

    expect(body).toBe('Your 2027 appeal is due May 17, 2027.');
  });

  test('says that the deadline is today on the due date', () => {
    const { title } = buildNotificationText({ ...buildNotice(), kind: 'due' });

    expect(title).toBe('Appeal deadline is today');
  });

  test.each(['d30', 'd14', 'd7', 'd1_free', 'due', 'annual'])(
    'has no amount, account number or user text for kind %s',
    kind => {
      const notice = buildNotice({
        accountNumber: 'P-48213',
        notes: 'Private',
      });

      const { title, body } = buildNotificationText({ ...notice, kind });

      expect(`${title} ${body}`).not.toMatch(/\$|184|48213|Travis|Private/);
    },
  );
});
