import { screen } from '@testing-library/react-native';
import { buildNotice } from '../../support/records';
import { listTexts, openNotice } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButton,
} from '../../support/userSteps';

const FILED_NOTICE = buildNotice({
  status: 'filed',
  evidenceDueDate: '2027-06-05',
  hearingDate: '2027-06-12',
});
const DATE_OR_COUNTDOWN_PATTERN = /^(Evidence due|Hearing) \w+ \d|days left/;

test('offers no hearing date for an open notice', async () => {
  const { user } = await renderApp({ notices: [buildNotice()] });

  await openNotice(user);

  expect(screen.queryByText('Hearing')).not.toBeOnTheScreen();
});

test.each(['Dashboard', 'Notices'])(
  'shows the entered dates in place of the countdown on the %s tab',
  async tabName => {
    const { user } = await renderApp({ notices: [buildNotice()] });
    await openNotice(user);
    await chooseOption(user, 'Filed');
    await pressButton(user, 'Hearing, Add date');
    fillFields({
      'Evidence due date': '2027-06-05',
      'Hearing date': '2027-06-12',
    });

    await pressButton(user, 'Save dates');
    await pressButton(user, 'Back');
    await openTab(user, tabName);

    expect(listTexts(DATE_OR_COUNTDOWN_PATTERN)).toEqual([
      'Evidence due Jun 5',
      'Hearing Jun 12',
    ]);
  },
);

test('leads with the hearing once the evidence due date has passed', async () => {
  await renderApp({ notices: [FILED_NOTICE], now: '2027-06-06T10:00' });

  expect(listTexts(DATE_OR_COUNTDOWN_PATTERN)[0]).toBe('Hearing Jun 12');
});

test("keeps last year's pending hearing on the Dashboard", async () => {
  await renderApp({
    notices: [{ ...FILED_NOTICE, taxYear: 2026 }, buildNotice({ id: 'open' })],
  });

  expect(screen.getByLabelText('23 days left')).toBeOnTheScreen();
  expect(screen.getByText('Hearing Jun 12')).toBeOnTheScreen();
});

test('clears one date and keeps the other', async () => {
  const { user } = await renderApp({ notices: [FILED_NOTICE] });
  await openNotice(user);
  await pressButton(user, 'Hearing, Jun 12, 2027');

  await pressButton(user, 'Clear hearing date');
  await pressButton(user, 'Save dates');

  expect(screen.getByLabelText('Hearing, Add date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Evidence due, Jun 5, 2027')).toBeOnTheScreen();
});

test.each(['Generate evidence PDF', 'Checklist PDF'])(
  'prints both dates from "%s"',
  async buttonName => {
    const { user, services } = await renderApp({ notices: [FILED_NOTICE] });
    await openNotice(user);

    await pressButton(user, buttonName);
    await pressButton(user, 'Create PDF');

    const [html] = services.pdfRenderer.listRenderedHtml();
    expect(html).toMatch(/June? 5, 2027/);
    expect(html).toMatch(/June? 12, 2027/);
  },
);
