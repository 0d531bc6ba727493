import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { launchApp, restartApp } from '../../support/renderApp';
import { rejectNextCall } from '../../support/serviceFaults';
import {
  backgroundApp,
  openTab,
  pressButton,
  setSwitch,
} from '../../support/userSteps';

async function renderSettings({
  lockEnabled = false,
  biometryType = 'FaceID',
} = {}) {
  const services = await createTestServices({ settings: { lockEnabled } });
  services.biometrics.setBiometryType(biometryType);
  const app = await launchApp(services);
  await openTab(app.user, 'Settings');
  return app;
}

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

test('locks the next launch once the lock is turned on', async () => {
  const { services } = await renderSettings();
  await setSwitch('App lock', true);
  services.biometrics.setResult('cancel');

  await restartApp(services);

  expect(screen.getByText('AppealBinder is locked')).toBeOnTheScreen();
});

test.each(['cancel', 'error'])(
  'leaves the lock off when the check ends in %s',
  async result => {
    const { user, services } = await renderSettings();
    services.biometrics.setResult(result);

    await setSwitch('App lock', true);

    expect(screen.getByText('App lock is still off')).toBeOnTheScreen();
    await pressButton(user, 'OK');
    expect(getLockSwitch()).not.toBeChecked();
  },
);

test('returns the switch to off with an error when the settings write fails', async () => {
  const { user, services } = await renderSettings();
  rejectNextCall(services.settingsStorage, 'writeSettings');

  await setSwitch('App lock', true);

  expect(screen.getByText("Couldn't make that change")).toBeOnTheScreen();
  await pressButton(user, 'OK');
  expect(getLockSwitch()).not.toBeChecked();
});

test('disables the switch with a hint when no biometrics are enrolled', async () => {
  await renderSettings({ biometryType: null });

  expect(getLockSwitch()).toHaveProp('disabled', true);
  expect(screen.getByText(/Set up a fingerprint or face/)).toBeOnTheScreen();
});

test('enables the switch on return from enrolling biometrics', async () => {
  const { services } = await renderSettings({ biometryType: null });
  services.biometrics.setBiometryType('TouchID');

  await backgroundApp(services, 30000);

  expect(getLockSwitch()).toHaveProp('disabled', false);
});

test('turns the lock off after biometrics are removed', async () => {
  const { user } = await renderSettings({
    lockEnabled: true,
    biometryType: null,
  });

  await user.press(
    screen.getByText('App lock', { includeHiddenElements: true }),
  );

  expect(getLockSwitch()).not.toBeChecked();
});

test('hides the app switcher preview from launch while the lock is on', async () => {
  const { services } = await renderSettings({ lockEnabled: true });

  expect(services.privacyScreen.isEnabled()).toBe(true);
});

test.each([true, false])(
  'sets the privacy screen to %s with the lock',
  async isOn => {
    const { services } = await renderSettings({ lockEnabled: !isOn });

    await setSwitch('App lock', isOn);

    expect(services.privacyScreen.isEnabled()).toBe(isOn);
  },
);
