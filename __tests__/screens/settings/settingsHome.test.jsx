import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { openSettingsRow } from '../../support/deviceSteps';
import { renderApp, restartApp } from '../../support/renderApp';
import {
  backgroundApp,
  chooseOption,
  openTab,
  pressButton,
} from '../../support/userSteps';

test.each([
  ['free', /Free plan.*One notice and 10 assets/],
  ['pro', /Pro, annual.*Active/],
  ['lifetime', /Pro, lifetime.*Never expires/],
])(
  'shows the plan status of the %s tier',
  async (entitlement, expectedText) => {
    const { user } = await renderApp({ entitlement });

    await openTab(user, 'Settings');

    expect(
      screen.getByRole('button', { name: /^(Free plan|Pro,)/ }),
    ).toHaveTextContent(expectedText);
  },
);

test('shows the local expiry date of a renewed subscription', async () => {
  const { user, services } = await renderApp();
  await openTab(user, 'Settings');
  services.billing.setEntitlement('pro', '2028-05-02T02:00:00.000Z');

  await backgroundApp(services, 0);

  expect(screen.getByText('Active through May 1, 2028')).toBeOnTheScreen();
});

test('starts a new notice in the stored default state', async () => {
  const { user, services } = await renderApp();
  await openSettingsRow(user, 'Default state');
  await chooseOption(user, 'Arizona');
  await restartApp(services);

  await pressButton(user, 'Add your assessment notice');

  expect(screen.getByText('Arizona')).toBeOnTheScreen();
});

test('keeps the default state when the picker is closed', async () => {
  const { user } = await renderApp();
  await openSettingsRow(user, 'Default state');

  await pressButton(user, 'Close');

  expect(screen.getByText('Texas')).toBeOnTheScreen();
});

test.each([
  ['Where your data lives', /Android's cloud backup .* not your photos/],
  ['Where your data lives', /deleting the app loses everything/],
  [
    'Disclaimer',
    /not affiliated with any government body or professional firm/,
  ],
  ['Disclaimer', /does not file an appeal/],
])('the page "%s" says %s', async (title, expectedText) => {
  const { user } = await renderApp();

  await openSettingsRow(user, title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the version', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Settings');

  expect(screen.getByText(`AppealBinder version ${version}`)).toBeOnTheScreen();
});
