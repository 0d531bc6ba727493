import {
  findActiveNotice,
  getDefaultNoticeId,
} from '../../src/domain/activeNotice';
import { listHearingEvents } from '../../src/domain/hearingEvents';
import { TODAY, buildNotice } from '../support/records';

const PAST_DEADLINE = '2027-04-23';

describe('findActiveNotice', () => {
  test.each([
    [
      'the nearer of two open deadlines',
      { taxYear: 2026, appealDeadline: '2027-05-01' },
      { taxYear: 2027, appealDeadline: '2027-05-02' },
    ],
    [
      'a deadline today to one tomorrow',
      { appealDeadline: TODAY },
      { appealDeadline: '2027-04-25' },
    ],
    [
      'an upcoming deadline to a past one',
      { taxYear: 2026 },
      { taxYear: 2027, appealDeadline: PAST_DEADLINE },
    ],
    [
      'an open notice to a filed one with a nearer deadline',
      { appealDeadline: '2027-06-01' },
      { status: 'filed', appealDeadline: '2027-05-01' },
    ],
    [
      'the later tax year when no deadline is upcoming',
      { taxYear: 2027, status: 'filed' },
      { taxYear: 2026, appealDeadline: PAST_DEADLINE },
    ],
    [
      'an older filed notice to a closed one',
      { taxYear: 2025, status: 'filed' },
      { taxYear: 2027, status: 'closed' },
    ],
    [
      'the later tax year when all are closed',
      { taxYear: 2027, status: 'closed' },
      { taxYear: 2026, status: 'closed', createdAt: '2027-04-20T00:00:00Z' },
    ],
    [
      'the later creation time within a tax year',
      { status: 'filed', createdAt: '2027-04-20T00:00:00Z' },
      { status: 'filed' },
    ],
  ])('prefers %s', (_, expectedFields, otherFields) => {
    const createdAt = '2027-04-01T00:00:00Z';
    const expectedNotice = buildNotice({ createdAt, ...expectedFields });
    const otherNotice = buildNotice({ createdAt, ...otherFields });

    const notice = findActiveNotice([otherNotice, expectedNotice], TODAY);

    expect(notice).toBe(expectedNotice);
  });

  test('returns undefined when there is no notice', () => {
    expect(findActiveNotice([], TODAY)).toBeUndefined();
  });
});

describe('getDefaultNoticeId', () => {
  test.each([
    [['open'], 'open'],
    [['closed', 'filed'], 'filed'],
    [['open', 'filed'], null],
    [['closed'], null],
  ])('chooses among notices that are %j: %s', (statuses, expectedId) => {
    const notices = statuses.map(status => buildNotice({ id: status, status }));

    expect(getDefaultNoticeId(notices)).toBe(expectedId);
  });
});

describe('listHearingEvents', () => {
  const dates = { hearingDate: '2027-06-12', evidenceDueDate: '2027-06-20' };

  test('lists the dates of a filed notice, earliest first', () => {
    const notice = buildNotice({ status: 'filed', ...dates });

    expect(listHearingEvents(notice)).toEqual([
      { label: 'Hearing', date: '2027-06-12' },
      { label: 'Evidence due', date: '2027-06-20' },
    ]);
  });

  test.each(['open', 'closed'])('lists none when the status is %s', status => {
    expect(listHearingEvents(buildNotice({ status, ...dates }))).toEqual([]);
  });
});
