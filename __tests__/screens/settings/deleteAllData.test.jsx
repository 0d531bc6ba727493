import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '../../support/deviceSteps';
import { buildNotice } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { rejectNextCall } from '../../support/serviceFaults';
import { readTable } from '../../support/testDatabase';
import { chooseOption, fillFields, pressButton } from '../../support/userSteps';

const ONBOARDING_TITLE = 'Your appeal record, all in one place';

async function typeConfirmation(text) {
  const app = await renderApp({ notices: [buildNotice()] });
  await openSettingsRow(app.user, 'Delete all data');
  fillFields({ 'Type DELETE to confirm': text });
  return app;
}

test.each(['', 'DELET', 'yes'])(
  'deletes nothing for the confirmation %p',
  async text => {
    const { user, services } = await typeConfirmation(text);

    await pressButton(user, 'Delete everything');

    expect(
      screen.getByText('Type the word DELETE to continue'),
    ).toBeOnTheScreen();
    expect(readTable(services.database, 'Notice')).toHaveLength(1);
  },
);

test('returns to onboarding', async () => {
  const { user } = await typeConfirmation('DELETE');

  await pressButton(user, 'Delete everything');

  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('shows the empty Dashboard after the second onboarding', async () => {
  const { user } = await typeConfirmation('DELETE');
  await pressButton(user, 'Delete everything');

  await pressButton(user, 'Continue');
  await pressButton(user, 'Continue');
  await pressButton(user, 'Continue');
  await chooseOption(user, 'Arizona');
  await pressButton(user, 'Not now');

  expect(screen.getByText('Add your assessment notice')).toBeOnTheScreen();
});

test('deletes nothing when the request cannot be stored', async () => {
  const { user, services } = await typeConfirmation('DELETE');
  rejectNextCall(services.settingsStorage, 'writeSettings');

  await pressButton(user, 'Delete everything');

  expect(screen.getByText("Couldn't make that change")).toBeOnTheScreen();
  expect(readTable(services.database, 'Notice')).toHaveLength(1);
});

test('finishes a failed deletion on Retry', async () => {
  const { user, services } = await typeConfirmation('DELETE');
  rejectNextCall(services.fileSystem, 'deletePath');
  await pressButton(user, 'Delete everything');
  expect(screen.getByText("Couldn't finish deleting")).toBeOnTheScreen();

  await pressButton(user, 'Retry');

  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});
