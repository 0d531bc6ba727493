import { screen } from '@testing-library/react-native';
import {
  PAID_REMINDER_TIMES,
  listNotificationTimes,
} from '../../support/deviceState';
import {
  editNoticeFields,
  openSettingsRow,
  renderNoticeDetail,
  startTrialAndContinue,
} from '../../support/deviceSteps';
import { buildNotice } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { fillFields, pressButton, setSwitch } from '../../support/userSteps';

async function renderReminderList(options) {
  const app = await renderApp({ notices: [buildNotice()], ...options });
  await openSettingsRow(app.user, /^Reminders/);
  return app;
}

function listSwitchLabels() {
  return screen
    .getAllByRole('switch')
    .map(({ props }) => props.accessibilityLabel);
}

test('lists a switch for each paid reminder', async () => {
  await renderReminderList({
    notices: [
      buildNotice({ noticeDate: '2027-04-15', appealDeadline: '2027-06-03' }),
    ],
  });

  expect(listSwitchLabels()).toEqual([
    '30 days before, May 4 at 9:00 AM',
    '14 days before, May 20 at 9:00 AM',
    '7 days before, May 27 at 9:00 AM',
    'On the deadline, Jun 3 at 9:00 AM',
    'Yearly reassessment, Apr 15, 2028 at 9:00 AM',
  ]);
});

test('lists one switch on the free tier', async () => {
  await renderReminderList({ entitlement: 'free' });

  expect(listSwitchLabels()).toEqual(['Deadline reminder, May 10 at 9:00 AM']);
});

test('lists the paid reminders after a purchase from the list', async () => {
  const { user } = await renderReminderList({ entitlement: 'free' });
  await pressButton(user, 'More reminders');

  await startTrialAndContinue(user);

  expect(listSwitchLabels()).toHaveLength(3);
});

test('says that nothing is scheduled when the only deadline has passed', async () => {
  await renderReminderList({ now: '2027-05-18T10:00' });

  expect(screen.getByText('No reminders scheduled')).toBeOnTheScreen();
});

test('cancels only the reminder that is switched off', async () => {
  const { services } = await renderReminderList();

  await setSwitch(/^14 days before/, false);

  expect(
    screen.getByRole('switch', { name: /^14 days before/ }),
  ).not.toBeChecked();
  expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES.slice(1));
});

test('schedules a reminder that is switched on again', async () => {
  const { services } = await renderReminderList();
  await setSwitch(/^14 days before/, false);

  await setSwitch(/^14 days before/, true);

  expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES);
});

test('names the next enabled reminder in Settings', async () => {
  const { user } = await renderReminderList();
  await setSwitch(/^14 days before/, false);

  await pressButton(user, 'Back');

  expect(screen.getByText('Next: May 10 at 9:00 AM')).toBeOnTheScreen();
});

test('schedules the yearly reminder once the missing notice date is added', async () => {
  const { user, services } = await renderReminderList();
  await user.press(screen.getByText(/Needs a notice date/));
  fillFields({ 'Notice date': '2027-04-15' });

  await pressButton(user, 'Save notice');

  expect(listNotificationTimes(services)).toContain('2028-04-15T09:00');
});

describe('from the notice detail', () => {
  test('keeps a reminder off after the deadline changes', async () => {
    const { user, services } = await renderNoticeDetail();
    await pressButton(user, /^Reminder, May 3/);
    await setSwitch(/^7 days before/, false);
    await pressButton(user, 'Back');

    await editNoticeFields(user, { 'Appeal deadline': '2027-05-20' });

    expect(listNotificationTimes(services)).toEqual([
      '2027-05-06T09:00',
      '2027-05-20T09:00',
    ]);
  });

  test.each([
    ['2027-05-12T10:00', 'May 16 at 9:00 AM'],
    ['2027-05-16T10:00', 'None left for this deadline'],
  ])(
    'shows the free reminder of a notice entered at %s as "%s"',
    async (now, expectedText) => {
      await renderNoticeDetail({ entitlement: 'free', now });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
