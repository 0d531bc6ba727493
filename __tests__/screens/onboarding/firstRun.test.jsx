import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { launchApp, restartApp } from '../../support/renderApp';
import { chooseOption, fillFields, pressButton } from '../../support/userSteps';

async function launchFreshInstall() {
  const services = await createTestServices({ entitlement: 'free' });
  services.database.deleteDatabase();
  await services.settingsStorage.writeSettings(null);
  services.notifications.setPermission('undetermined');
  return launchApp(services);
}

async function passIntroCards(user, cardCount = 3) {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton(user, 'Continue');
  }
}

async function completeOnboarding(user, permissionAnswer = 'Not now') {
  await passIntroCards(user);
  fillFields({ 'Search states': 'georg' });
  await chooseOption(user, 'Georgia');
  await pressButton(user, permissionAnswer);
}

test.each([
  [1, /flag what you dispute/],
  [2, /not affiliated with any government body/],
  [3, /without a phone backup, your records are lost/],
])('explains on card %i: %s', async (cardNumber, expectedText) => {
  const { user } = await launchFreshInstall();

  await passIntroCards(user, cardNumber - 1);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('ends on the Dashboard with the empty notice state', async () => {
  const { user } = await launchFreshInstall();

  await completeOnboarding(user, 'Allow notifications');

  expect(
    screen.getByRole('button', { name: 'Add your assessment notice' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Allow notifications', 'granted'],
  ['Not now', 'undetermined'],
])('"%s" leaves the permission %s', async (answer, expectedPermission) => {
  const { user, services } = await launchFreshInstall();

  await completeOnboarding(user, answer);

  expect(await services.notifications.getPermission()).toBe(expectedPermission);
});

test('finishes when the permission request fails', async () => {
  const { user, services } = await launchFreshInstall();
  jest
    .spyOn(services.notifications, 'requestPermission')
    .mockRejectedValue(new Error('Injected failure'));

  await completeOnboarding(user, 'Allow notifications');

  expect(screen.getByText('Start with your notice')).toBeOnTheScreen();
});

test('starts the first notice in the chosen state, also after a restart', async () => {
  const firstRun = await launchFreshInstall();
  await completeOnboarding(firstRun.user);
  const { user } = await restartApp(firstRun.services);

  await pressButton(user, 'Add your assessment notice');

  expect(screen.getByLabelText('State, Georgia')).toBeOnTheScreen();
});

test('starts over when the app was closed before the last step', async () => {
  const { user, services } = await launchFreshInstall();
  await passIntroCards(user);
  await chooseOption(user, 'Alabama');

  await restartApp(services);

  expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

test('offers every state again after a search without matches', async () => {
  const { user } = await launchFreshInstall();
  await passIntroCards(user);
  fillFields({ 'Search states': 'Ontario' });

  await pressButton(user, 'Show all');

  expect(screen.getByRole('radio', { name: 'Alabama' })).toBeOnTheScreen();
});

test('reports a failed settings write', async () => {
  const { user, services } = await launchFreshInstall();
  jest
    .spyOn(services.settingsStorage, 'writeSettings')
    .mockRejectedValue(new Error('Injected failure'));

  await completeOnboarding(user);

  expect(screen.getByText("Couldn't make that change")).toBeOnTheScreen();
});
