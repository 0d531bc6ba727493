import { screen } from '@testing-library/react-native';
import { LIGHT_PALETTE } from '../../../src/constants/palette';
import { TODAY, buildNotice } from '../../support/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { backgroundApp } from '../../support/userSteps';

const MINUTE_MS = 60000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const RED_TEXT = { color: LIGHT_PALETTE.dangerText };

function renderDeadline(appealDeadline, now) {
  return renderApp({ now, notices: [buildNotice({ appealDeadline })] });
}

test.each([
  ['2027-05-17', '23 days left'],
  ['2027-04-25', '1 day left'],
  ['2027-04-24', 'Due today'],
  ['2027-04-23', 'Passed'],
])('shows the deadline %s as "%s"', async (appealDeadline, expectedLabel) => {
  await renderDeadline(appealDeadline);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('does not show 8 days left in red', async () => {
  await renderDeadline('2027-05-02', '2027-04-24T23:59');

  expect(screen.getByText('8')).not.toHaveStyle(RED_TEXT);
});

test('changes to 7 days left in red at midnight, without a tap', async () => {
  await renderDeadline('2027-05-02', '2027-04-24T23:59');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('7')).toHaveStyle(RED_TEXT);
});

test('moves to the next open notice when a deadline passes at midnight', async () => {
  await renderApp({
    now: `${TODAY}T23:59`,
    notices: [buildNotice(), buildNotice({ id: 'due', appealDeadline: TODAY })],
  });

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('22 days left')).toBeOnTheScreen();
});

test('updates the count on return from days in the background', async () => {
  const { services } = await renderDeadline('2027-05-17');

  await backgroundApp(services, 3 * DAY_MS);

  expect(screen.getByLabelText('20 days left')).toBeOnTheScreen();
});

test('counts a day of 23 hours as one day', async () => {
  setTimeZone('America/New_York');

  await renderDeadline('2027-03-15', '2027-03-14T00:01');

  expect(screen.getByLabelText('1 day left')).toBeOnTheScreen();
});

test.each(['filed', 'closed'])(
  'shows no count for a %s notice',
  async status => {
    await renderApp({ notices: [buildNotice({ status })] });

    expect(screen.getByText(`Marked as ${status}`)).toBeOnTheScreen();
    expect(screen.queryByText(/days left/)).not.toBeOnTheScreen();
  },
);
