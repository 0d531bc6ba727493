import { screen } from '@testing-library/react-native';
import { pressButtonTwice } from '../../support/recordSteps';
import { chooseOption, pressButton } from '../../support/userSteps';
import { renderPaywall } from './renderPaywall';

const TRIAL_LABEL = 'Start 7-day free trial';

test("offers both plans at the store's prices", async () => {
  await renderPaywall();

  expect(screen.getByRole('radio', { name: /Annual/ })).toHaveTextContent(
    /7 days free.*\$39\.99/,
  );
  expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(
    /\$99\.99/,
  );
});

test('offers no purchase while the prices load', async () => {
  await renderPaywall('delay');

  expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
  expect(screen.queryByText(TRIAL_LABEL)).not.toBeOnTheScreen();
});

test('promises no trial when the store offers none', async () => {
  const { user, billing } = await renderPaywall('fail');
  jest
    .spyOn(billing, 'getProducts')
    .mockResolvedValue([
      { id: 'annual', priceLabel: '€44,99', trialDayCount: 0 },
    ]);

  await pressButton(user, 'Retry');

  expect(screen.getByText('€44,99 a year until you cancel.')).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
});

test('shows the last day of a started trial', async () => {
  const { user } = await renderPaywall();

  await pressButton(user, TRIAL_LABEL);

  expect(screen.getByText('Pro, annual')).toBeOnTheScreen();
  expect(screen.getByText(/Active through May 1, 2027/)).toBeOnTheScreen();
});

test('shows a lifetime purchase as the plan in Settings', async () => {
  const { user } = await renderPaywall();
  await chooseOption(user, /Lifetime/);

  await pressButton(user, 'Unlock for life');
  await pressButton(user, 'Continue');

  expect(
    screen.getByRole('button', { name: 'Pro, lifetime' }),
  ).toBeOnTheScreen();
});

test('shows the button as busy during a purchase', async () => {
  const { user, billing } = await renderPaywall();
  billing.setMode('delay');

  await pressButton(user, TRIAL_LABEL);

  expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeBusy();
});

test('purchases once for two quick taps', async () => {
  const { billing } = await renderPaywall();
  const purchase = jest.spyOn(billing, 'purchase');

  await pressButtonTwice(TRIAL_LABEL);

  expect(purchase.mock.calls).toEqual([['annual']]);
});

test('restores an earlier purchase', async () => {
  const { user, billing } = await renderPaywall();
  billing.setEntitlement('lifetime');

  await pressButton(user, 'Restore');

  expect(screen.getByText('Pro, lifetime')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await pressButton(user, 'Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Plans and payment'],
  ['Privacy', 'We collect nothing'],
])(
  'opens the %s page while the store is unreachable',
  async (label, expectedText) => {
    const { user } = await renderPaywall('fail');

    await pressButton(user, label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
