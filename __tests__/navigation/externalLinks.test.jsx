import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import {
  TWO_MINUTES_MS,
  createLockedServices,
  openSettingsRow,
  renderNoticeDetail,
  renderUnlockedApp,
  unlockWithRetry,
} from '../support/deviceSteps';
import { buildNotice } from '../support/records';
import { openNewAssetForm } from '../support/recordSteps';
import { advanceTime, launchApp, renderApp } from '../support/renderApp';
import {
  backgroundApp,
  chooseOption,
  fillFields,
  openTab,
  pressButton,
} from '../support/userSteps';

const notices = [
  buildNotice(),
  buildNotice({ id: 'notice-2', taxYear: 2026, appealDeadline: '2027-06-30' }),
];

function tapReminder({ notifications }, noticeId = 'notice-2') {
  act(() => notifications.emitPress(noticeId));
  return advanceTime();
}

function tapWidget({ linking }) {
  act(() => linking.emitUrl('appealbinder://dashboard'));
  return advanceTime();
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

async function renderChangedAssetForm() {
  const app = await renderApp({ notices });
  await openNewAssetForm(app.user);
  fillFields({ Name: 'Drill press' });
  return app;
}

/** The asset is saved, and its form stays open under the prompt. */
async function renderGhostFlagPrompt() {
  const app = await renderChangedAssetForm();
  await chooseOption(app.user, 'Disposed/ghost');
  await pressButton(app.user, 'Save asset');
  return app;
}

describe('a tap on a reminder', () => {
  test('opens its notice from a cold start', async () => {
    const services = await createTestServices({ notices });
    await tapReminder(services);

    await launchApp(services);
    await advanceTime();

    expect(queryHeading('2026 notice')).toBeOnTheScreen();
  });

  test('opens its notice while another notice is open', async () => {
    const { services } = await renderNoticeDetail({ notices });
    const lastNotification = services.notifications.listScheduled().at(-1);

    await tapReminder(services, lastNotification.noticeId);

    expect(queryHeading('2026 notice')).toBeOnTheScreen();
  });

  test('keeps the draft of an open form', async () => {
    const { user, services } = await renderChangedAssetForm();

    await tapReminder(services);
    await pressButton(user, 'Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill press');
  });

  test('does not leave the form of a saved asset open under the notice', async () => {
    const { user, services } = await renderGhostFlagPrompt();

    await tapReminder(services);
    await pressButton(user, 'Back');

    expect(queryHeading('Assets')).toBeOnTheScreen();
  });

  test('says that its notice was deleted', async () => {
    const { services } = await renderApp();

    await tapReminder(services);

    expect(screen.getByText('This notice was deleted')).toBeOnTheScreen();
  });

  test('is not repeated at the next unlock', async () => {
    const app = await renderUnlockedApp({ notices });
    await tapReminder(app.services);
    await pressButton(app.user, 'Back');
    await backgroundApp(app.services, TWO_MINUTES_MS);

    await unlockWithRetry(app);

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });
});

describe('a tap on the widget', () => {
  test('opens the Dashboard from a screen above another tab', async () => {
    const { user, services } = await renderApp();
    await openSettingsRow(user, 'Disclaimer');

    await tapWidget(services);

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('opens the Dashboard from the ghost flag prompt', async () => {
    const { services } = await renderGhostFlagPrompt();

    await tapWidget(services);

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('opens the Dashboard once the user discards a changed form', async () => {
    const { user, services } = await renderChangedAssetForm();

    await tapWidget(services);
    await pressButton(user, 'Discard');

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });
});

describe.each([
  ['a reminder', tapReminder, '2026 notice'],
  ['the widget', tapWidget, 'Dashboard'],
])('the destination of %s', (_, tapLink, heading) => {
  test('opens only after unlock from a cold start', async () => {
    const services = await createLockedServices({ notices });
    await tapLink(services);
    const app = await launchApp(services);
    expect(queryHeading(heading)).not.toBeOnTheScreen();

    await unlockWithRetry(app);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  test('opens only after unlock from a warm start', async () => {
    const app = await renderUnlockedApp({ notices });
    await openTab(app.user, 'Settings');
    await backgroundApp(app.services, TWO_MINUTES_MS);
    await tapLink(app.services);
    expect(queryHeading(heading)).not.toBeOnTheScreen();

    await unlockWithRetry(app);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  test('does not open before onboarding', async () => {
    const { services } = await renderApp({ settings: { onboarded: false } });

    await tapLink(services);

    expect(
      screen.getByText('Your appeal record, all in one place'),
    ).toBeOnTheScreen();
  });
});
