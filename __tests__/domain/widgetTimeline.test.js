import { addDays } from '../../src/domain/calendarDate';
import { toCalendarDate } from '../../src/domain/deadline';
import { buildWidgetTimeline } from '../../src/domain/widgetTimeline';
import daysLeftCases from '../cases/days_left.json';

const TODAY = '2027-04-24';

function buildOpenNotice(appealDeadline, overrides) {
  return { status: 'open', taxYear: 2027, appealDeadline, ...overrides };
}

function buildTimeline(notices, overrides) {
  return buildWidgetTimeline({
    notices,
    entitlement: 'pro',
    today: TODAY,
    ...overrides,
  });
}

describe('countdown', () => {
  test('describes the deadline, with no amount or user text', () => {
    const notice = buildOpenNotice('2027-05-09', {
      assessedValueCents: 18450000,
      fieldOffice: 'Travis Central Appraisal',
      accountNumber: 'P-204417',
      notes: 'Ask about the lathe',
    });

    expect(buildTimeline([notice]).entries[0]).toEqual({
      date: TODAY,
      daysLeft: 15,
      taxYear: 2027,
      deadlineLabel: 'May 9',
      weekdayLabel: 'Sunday',
      ringFraction: 0.5,
      isUrgent: false,
      daysLeftLabel: '15 days left',
      figureLabel: '15',
      unitLabel: 'days left',
      summaryLabel: 'Appeal due in 15 days',
    });
  });

  test('reads "Due today", then "Passed", over two midnights', () => {
    const { entries } = buildTimeline([buildOpenNotice('2027-04-25')]);

    expect(entries.slice(0, 3)).toMatchObject([
      { date: '2027-04-24', daysLeftLabel: '1 day left' },
      { date: '2027-04-25', daysLeftLabel: 'Due today' },
      { date: '2027-04-26', daysLeftLabel: 'Passed' },
    ]);
  });

  test.each([
    [1, '1', 'day left', 'Appeal due in 1 day'],
    [0, 'Due', 'today', 'Appeal due today'],
    [-1, 'Passed', '', 'Appeal deadline passed'],
  ])(
    'labels a daysLeft of %i as "%s" over "%s"',
    (daysLeft, figureLabel, unitLabel, summaryLabel) => {
      const { entries } = buildTimeline([
        buildOpenNotice(addDays(TODAY, daysLeft)),
      ]);

      expect(entries[0]).toMatchObject({
        figureLabel,
        unitLabel,
        summaryLabel,
      });
    },
  );

  test('becomes urgent at 7 days left', () => {
    const { entries } = buildTimeline([buildOpenNotice('2027-05-02')]);

    expect(entries.slice(0, 2)).toMatchObject([
      { daysLeft: 8, isUrgent: false },
      { daysLeft: 7, isUrgent: true },
    ]);
  });

  test('clamps the ring to full above 30 days and to empty after the deadline', () => {
    const { entries } = buildTimeline([buildOpenNotice(addDays(TODAY, 45))]);

    expect(entries[0].ringFraction).toBe(1);
    expect(entries[46].ringFraction).toBe(0);
  });
});

describe('deadline selection', () => {
  test('moves to the next open deadline on the day after the nearest', () => {
    const { entries } = buildTimeline([
      buildOpenNotice('2027-05-17'),
      buildOpenNotice(TODAY, { taxYear: 2026 }),
    ]);

    expect(entries.slice(0, 2)).toMatchObject([
      { taxYear: 2026, daysLeft: 0, deadlineLabel: 'Apr 24' },
      { taxYear: 2027, daysLeft: 22, deadlineLabel: 'May 17' },
    ]);
  });

  test('skips a passed deadline while a later one is open', () => {
    const { entries } = buildTimeline([
      buildOpenNotice('2027-04-23'),
      buildOpenNotice('2027-05-17'),
    ]);

    expect(entries[0].daysLeft).toBe(23);
  });

  test('shows the latest deadline once all have passed', () => {
    const { entries } = buildTimeline([
      buildOpenNotice('2027-04-01'),
      buildOpenNotice('2026-05-15'),
    ]);

    expect(entries[0]).toMatchObject({
      daysLeftLabel: 'Passed',
      deadlineLabel: 'Apr 1',
    });
  });

  test('shows the newest tax year of a shared deadline, before and after it passes', () => {
    const { entries } = buildTimeline(
      [2026, 2027, 2025].map(taxYear => buildOpenNotice(TODAY, { taxYear })),
    );

    expect(entries.slice(0, 2).map(entry => entry.taxYear)).toEqual([
      2027, 2027,
    ]);
  });

  test.each(['filed', 'closed'])('has no entries for a %s notice', status => {
    const { entries } = buildTimeline([
      buildOpenNotice('2027-05-17', { status }),
    ]);

    expect(entries).toEqual([]);
  });
});

describe('entitlement', () => {
  test.each(['pro', 'lifetime'])('counts down for %s', entitlement => {
    const timeline = buildTimeline([buildOpenNotice('2027-05-17')], {
      entitlement,
    });

    expect(timeline.isEntitled).toBe(true);
    expect(timeline.entries[0].daysLeft).toBe(23);
  });

  test('holds no deadline after a lapse to free', () => {
    const timeline = buildTimeline([buildOpenNotice('2027-05-17')], {
      entitlement: 'free',
    });

    expect(timeline).toEqual({ isEntitled: false, entries: [] });
  });

  test('holds only the entitlement after "Delete all data"', () => {
    expect(buildTimeline([])).toEqual({ isEntitled: true, entries: [] });
  });
});

describe('dates', () => {
  test('ends after 366 days, however distant the deadline', () => {
    const { entries } = buildTimeline([buildOpenNotice('2099-01-01')]);

    expect(entries).toHaveLength(366);
  });

  test.each(['America/New_York', 'Pacific/Honolulu', 'Pacific/Guam'])(
    'lists each date once, through clock changes and a leap day, in %s',
    timeZone => {
      setTimeZone(timeZone);

      const { entries } = buildTimeline([buildOpenNotice('2028-03-01')]);

      const expectedDates = Array.from({ length: 366 }, (_, index) =>
        addDays(TODAY, index),
      );
      expect(entries.map(entry => entry.date)).toEqual(expectedDates);
    },
  );

  test.each(['Pacific/Honolulu', 'Pacific/Guam'])(
    'labels 2027-04-09 as April 9 in %s',
    timeZone => {
      setTimeZone(timeZone);

      const { entries } = buildTimeline([buildOpenNotice('2027-04-09')], {
        today: '2027-04-01',
      });

      expect(entries[0]).toMatchObject({
        deadlineLabel: 'Apr 9',
        weekdayLabel: 'Friday',
      });
    },
  );

  test.each(daysLeftCases)(
    'a file written 90 days earlier gives $expectedDaysLeft at $now in $timeZone',
    ({ timeZone, now, appealDeadline, expectedDaysLeft }) => {
      setTimeZone(timeZone);
      const displayDate = toCalendarDate(new Date(now));

      const { entries } = buildTimeline([buildOpenNotice(appealDeadline)], {
        today: addDays(displayDate, -90),
      });

      const entry = entries.find(({ date }) => date === displayDate);
      expect(entry.daysLeft).toBe(expectedDaysLeft);
    },
  );
});
