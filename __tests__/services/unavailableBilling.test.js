import { unavailableBilling } from '../../src/services/unavailableBilling';

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects',
  async methodName => {
    await expect(unavailableBilling[methodName]()).rejects.toThrow('No store');
  },
);
