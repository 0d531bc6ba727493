import { screen } from '@testing-library/react-native';
import { BILLING_DELAY_MS } from '../../../dev/fakeBilling';
import { unavailableBilling } from '../../../src/services/unavailableBilling';
import { createTestServices } from '../../support/createTestServices';
import { openSettingsRow } from '../../support/deviceSteps';
import { advanceTime, launchApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';
import { renderPaywall } from './renderPaywall';

const STORE_ERROR = 'Store unavailable, try later';
const TRIAL_LABEL = 'Start 7-day free trial';

test.each(['fail', 'refuse', 'delay'])(
  'shows the store error for prices in mode %s',
  async billingMode => {
    await renderPaywall(billingMode);

    await advanceTime(15000);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
  },
);

test('loads the prices on Retry', async () => {
  const { user, billing } = await renderPaywall('fail');
  billing.setMode('succeed');

  await pressButton(user, 'Retry');

  expect(screen.getByText('$39.99')).toBeOnTheScreen();
  expect(screen.queryByText(STORE_ERROR)).not.toBeOnTheScreen();
});

describe.each([TRIAL_LABEL, 'Restore'])('%s', label => {
  test.each(['fail', 'refuse'])(
    'shows the store error and stays free in mode %s',
    async billingMode => {
      const { user, billing } = await renderPaywall();
      billing.setMode(billingMode);

      await pressButton(user, label);

      expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
      expect(screen.getByText('You are on the free plan.')).toBeOnTheScreen();
    },
  );

  test('is abandoned after 15 seconds', async () => {
    const { user, billing } = await renderPaywall();
    billing.setMode('delay');
    await pressButton(user, label);
    await advanceTime(14000);
    expect(screen.queryByText(STORE_ERROR)).not.toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
  });
});

test.each([{ entitlement: 'gold' }, { entitlement: 'free' }, undefined])(
  'shows the store error when a purchase resolves to %j',
  async answer => {
    const { user, billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase').mockResolvedValue(answer);

    await pressButton(user, TRIAL_LABEL);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
  },
);

test('restores a purchase that succeeded after the timeout', async () => {
  const { user, billing } = await renderPaywall();
  billing.setMode('delay');
  await pressButton(user, TRIAL_LABEL);
  await advanceTime(BILLING_DELAY_MS);
  billing.setMode('succeed');

  await pressButton(user, 'Restore');

  expect(screen.getByText('Pro, annual')).toBeOnTheScreen();
});

test('shows the first screen without waiting for a slow store', async () => {
  const services = await createTestServices();
  services.billing.setMode('delay');

  await launchApp(services);

  expect(screen.getByText('Add your assessment notice')).toBeOnTheScreen();
});

test("shows the store error with the release build's billing", async () => {
  const services = await createTestServices({ entitlement: 'free' });
  const { user } = await launchApp({
    ...services,
    billing: unavailableBilling,
  });

  await openSettingsRow(user, 'Free plan');

  expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
});
