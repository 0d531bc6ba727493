import { screen } from '@testing-library/react-native';
import { getLastPdfText, getWidgetEntry } from '../support/deviceState';
import { editNoticeFields, renderNoticeDetail } from '../support/deviceSteps';
import { buildNotice } from '../support/records';
import { readTable } from '../support/testDatabase';
import { pressButton } from '../support/userSteps';

describe('a deadline of April 9 that is saved in Honolulu in the evening', () => {
  async function saveDeadline() {
    setTimeZone('Pacific/Honolulu');
    const app = await renderNoticeDetail({ now: '2027-03-30T22:00' });
    await editNoticeFields(app.user, { 'Appeal deadline': '2027-04-09' });
    return app;
  }

  test.each([
    ['form', 'Edit notice', 'April 9, 2027'],
    ['Dashboard', 'Back', 'Appeal by Apr 9'],
  ])('is April 9 on the %s', async (_, label, expectedText) => {
    const { user } = await saveDeadline();

    await pressButton(user, label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is April 9 on the widget', async () => {
    const { services } = await saveDeadline();

    expect(getWidgetEntry(services, '2027-03-30')).toMatchObject({
      deadlineLabel: 'Apr 9',
      daysLeft: 10,
    });
  });

  test.each(['Generate evidence PDF', 'Checklist PDF'])(
    'is April 9 in the result of "%s"',
    async label => {
      const { user, services } = await saveDeadline();
      await pressButton(user, label);

      await pressButton(user, 'Create PDF');

      expect(getLastPdfText(services)).toContain('April 9, 2027');
    },
  );
});

test.each(['Pacific/Guam', 'America/Los_Angeles'])(
  'keeps both dates and every reminder instant through three edits of the notes in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const notice = buildNotice({ noticeDate: '2027-04-15' });
    const { user, services } = await renderNoticeDetail({ notices: [notice] });
    const initialNotifications = services.notifications.listScheduled();

    await editNoticeFields(user, { Notes: 'First' });
    await editNoticeFields(user, { Notes: 'Second' });
    await editNoticeFields(user, { Notes: 'Third' });

    expect(readTable(services.database, 'Notice')).toMatchObject([
      { ...notice, notes: 'Third' },
    ]);
    expect(initialNotifications).toHaveLength(4);
    expect(services.notifications.listScheduled()).toEqual(
      initialNotifications,
    );
  },
);
