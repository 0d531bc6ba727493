import { act, screen } from '@testing-library/react-native';
import {
  TWO_MINUTES_MS,
  createLockedServices,
  renderUnlockedApp,
} from '../../support/deviceSteps';
import { buildNotice } from '../../support/records';
import { advanceTime, launchApp, renderApp } from '../../support/renderApp';
import { deferNextResult } from '../../support/serviceFaults';
import { backgroundApp } from '../../support/userSteps';

const LOCK_TITLE = 'AppealBinder is locked';
const RECORD_TEXT = 'Travis Central Appraisal';
const HOUR_MS = 3600000;

test('locks at launch', async () => {
  await launchApp(await createLockedServices());

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(RECORD_TEXT)).not.toBeOnTheScreen();
});

test('stays unlocked after 60 seconds in the background', async () => {
  const { services } = await renderUnlockedApp();

  await backgroundApp(services, 60000);

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});

test('locks after 61 seconds in the background', async () => {
  const { services } = await renderUnlockedApp();

  await backgroundApp(services, 61000);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('does not add up separate periods in the background', async () => {
  const { services } = await renderUnlockedApp();
  await backgroundApp(services, 40000);

  await backgroundApp(services, 40000);

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});

test('locks when the clock is set back an hour in the background', async () => {
  const { services } = await renderUnlockedApp();

  await backgroundApp(services, TWO_MINUTES_MS - HOUR_MS);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('gives no grace period before the first unlock', async () => {
  const { services } = await launchApp(await createLockedServices());

  await backgroundApp(services, 10000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(RECORD_TEXT)).not.toBeOnTheScreen();
});

test('hides the content from the moment the app enters the background', async () => {
  const { services } = await renderUnlockedApp();

  act(() => services.appState.setState('background'));

  expect(screen.queryByText(RECORD_TEXT)).not.toBeOnTheScreen();
});

test("does not count the time on the system's passcode screen", async () => {
  const services = await createLockedServices();
  const resolvePrompt = deferNextResult(
    services.biometrics,
    'authenticateUser',
  );
  await launchApp(services);
  act(() => services.appState.setState('background'));
  services.clock.advanceTime(TWO_MINUTES_MS);

  resolvePrompt(true);
  await advanceTime();
  act(() => services.appState.setState('active'));
  await advanceTime();

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});

test('never locks while the lock is off', async () => {
  const { services } = await renderApp({ notices: [buildNotice()] });
  services.biometrics.setResult('cancel');

  await backgroundApp(services, HOUR_MS);

  expect(screen.getByText(RECORD_TEXT)).toBeOnTheScreen();
});
