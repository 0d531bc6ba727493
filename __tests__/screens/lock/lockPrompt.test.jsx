import { act, screen } from '@testing-library/react-native';
import {
  PAID_REMINDER_TIMES,
  listNotificationTimes,
} from '../../support/deviceState';
import {
  TWO_MINUTES_MS,
  createLockedServices,
  renderUnlockedApp,
  unlockWithRetry,
} from '../../support/deviceSteps';
import { advanceTime, launchApp, restartApp } from '../../support/renderApp';
import { rejectNextCall, suspendNextCall } from '../../support/serviceFaults';
import { backgroundApp, openTab, pressButton } from '../../support/userSteps';

const LOCK_TITLE = 'AppealBinder is locked';
const RECORD_TEXT = 'Travis Central Appraisal';

test('opens the app when Retry succeeds', async () => {
  const app = await launchApp(await createLockedServices());

  await unlockWithRetry(app);

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});

test('keeps the lock with Retry when the check throws', async () => {
  const services = await createLockedServices();
  services.biometrics.setResult('error');

  await launchApp(services);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('does not prompt again when the prompt makes the app inactive', async () => {
  const services = await createLockedServices();
  const authenticateUser = jest.spyOn(services.biometrics, 'authenticateUser');
  await launchApp(services);

  act(() => services.appState.setState('inactive'));
  act(() => services.appState.setState('active'));
  await advanceTime();

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('prompts only once the app is active', async () => {
  const services = await createLockedServices();
  const authenticateUser = jest.spyOn(services.biometrics, 'authenticateUser');
  services.appState.setState('background');
  await launchApp(services);
  expect(authenticateUser).not.toHaveBeenCalled();

  act(() => services.appState.setState('active'));
  await advanceTime();

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('unlocks although an earlier prompt never settled', async () => {
  const services = await createLockedServices();
  suspendNextCall(services.biometrics, 'authenticateUser');
  const { user } = await launchApp(services);
  services.biometrics.setResult('success');

  await pressButton(user, 'Unlock');

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});

test('keeps the lock when biometrics are removed but a passcode remains', async () => {
  const services = await createLockedServices();
  services.biometrics.setBiometryType(null);

  await launchApp(services);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('keeps the lock when the passcode state cannot be read', async () => {
  const services = await createLockedServices();
  rejectNextCall(services.biometrics, 'isDeviceSecure');

  await launchApp(services);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

describe('on a phone without a passcode', () => {
  async function launchWithoutPasscode() {
    const services = await createLockedServices();
    services.biometrics.setDeviceSecure(false);
    return launchApp(services);
  }

  test('says that the lock is off at launch', async () => {
    await launchWithoutPasscode();

    expect(screen.getByText('App lock is off')).toBeOnTheScreen();
  });

  test('opens the records and stores the lock as off', async () => {
    const { user, services } = await launchWithoutPasscode();

    await pressButton(user, /^OK/);

    expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
    expect(await services.settingsStorage.readSettings()).toMatchObject({
      lockEnabled: false,
    });
  });

  test('says that the lock is off on a screen other than the Dashboard', async () => {
    const { user, services } = await renderUnlockedApp();
    await openTab(user, 'Notices');
    services.biometrics.setDeviceSecure(false);

    await backgroundApp(services, TWO_MINUTES_MS);

    expect(screen.getByText('App lock is off')).toBeOnTheScreen();
  });
});

describe('when the settings are unreadable at launch', () => {
  async function restartWithUnreadableSettings() {
    const { services } = await renderUnlockedApp();
    rejectNextCall(services.settingsStorage, 'readSettings');
    return restartApp(services);
  }

  test('shows an error and no record', async () => {
    await restartWithUnreadableSettings();

    expect(screen.getByText("Couldn't read your settings")).toBeOnTheScreen();
    expect(screen.queryByText(RECORD_TEXT)).not.toBeOnTheScreen();
  });

  test('does not apply the lapse rules', async () => {
    const { services } = await restartWithUnreadableSettings();

    expect(listNotificationTimes(services)).toEqual(PAID_REMINDER_TIMES);
    expect(services.widgets.getTimeline().isEntitled).toBe(true);
  });

  test('locks after a successful Retry', async () => {
    const { user } = await restartWithUnreadableSettings();

    await pressButton(user, 'Retry');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('locks after the settings are reset', async () => {
    const { user } = await restartWithUnreadableSettings();
    await pressButton(user, 'Reset settings');

    await pressButton(user, 'Reset');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});
