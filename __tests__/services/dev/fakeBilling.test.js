import { BILLING_DELAY_MS, createFakeBilling } from '../../../dev/fakeBilling';

const clock = { getNow: () => new Date('2027-04-24T15:00:00Z') };
let billing;

beforeEach(() => {
  billing = createFakeBilling({ clock });
});

test('starts the annual plan with a 7-day trial', async () => {
  expect(await billing.purchase('annual')).toEqual({
    entitlement: 'pro',
    expiresAt: '2027-05-01T15:00:00.000Z',
  });
});

test('restores a lifetime purchase', async () => {
  await billing.purchase('lifetime');

  expect(await billing.restore()).toEqual({ entitlement: 'lifetime' });
});

test('reports free in lapse mode', async () => {
  await billing.purchase('annual');

  billing.setMode('lapse');

  expect(await billing.getEntitlement()).toEqual({ entitlement: 'free' });
});

test('ends a lapse on a new purchase', async () => {
  billing.setMode('lapse');

  await billing.purchase('annual');

  expect(await billing.getEntitlement()).toMatchObject({ entitlement: 'pro' });
});

test.each(['fail', 'refuse'])('records no purchase in %s mode', async mode => {
  billing.setMode(mode);

  await expect(billing.purchase('annual')).rejects.toThrow('The store');
  expect(billing.getPurchasedStatus()).toEqual({ entitlement: 'free' });
});

test('responds only after the delay in delay mode', async () => {
  const handleResponse = jest.fn();
  billing.setMode('delay');
  billing.purchase('lifetime').then(handleResponse);

  await jest.advanceTimersByTimeAsync(BILLING_DELAY_MS - 1);
  expect(handleResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleResponse).toHaveBeenCalledWith({ entitlement: 'lifetime' });
});
