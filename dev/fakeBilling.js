const BILLING_MODES = ['succeed', 'lapse', 'delay', 'fail', 'refuse'];

/** Longer than the app's 15 s store timeout. */
export const BILLING_DELAY_MS = 20000;

const DAY_MS = 24 * 60 * 60 * 1000;
const FREE_STATUS = { entitlement: 'free' };
const PRODUCTS = [
  { id: 'annual', priceLabel: '$39.99', trialDayCount: 7 },
  { id: 'lifetime', priceLabel: '$99.99', trialDayCount: 0 },
];

function buildPurchasedStatus(productId, now) {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (!product) {
    throw new Error(`Unknown productId "${productId}"`);
  }
  if (product.id === 'lifetime') {
    return { entitlement: 'lifetime' };
  }
  const trialEnd = new Date(now.getTime() + product.trialDayCount * DAY_MS);
  return { entitlement: 'pro', expiresAt: trialEnd.toISOString() };
}

export function createFakeBilling({ clock }) {
  let mode = 'succeed';
  let purchasedStatus = FREE_STATUS;

  /** A delayed response carries the state at the time of the request. */
  async function handleRequest(buildResponse) {
    if (mode === 'fail') {
      throw new Error('The store is unreachable');
    }
    if (mode === 'refuse') {
      throw new Error('The store refused the request');
    }
    const response = buildResponse();
    if (mode === 'delay') {
      await new Promise(resolve => setTimeout(resolve, BILLING_DELAY_MS));
    }
    return response;
  }

  function getCurrentStatus() {
    return mode === 'lapse' ? FREE_STATUS : purchasedStatus;
  }

  function recordPurchase(productId) {
    purchasedStatus = buildPurchasedStatus(productId, clock.getNow());
    if (mode === 'lapse') {
      mode = 'succeed';
    }
    return purchasedStatus;
  }

  return {
    getProducts: () => handleRequest(() => PRODUCTS),
    purchase: productId => handleRequest(() => recordPurchase(productId)),
    restore: () => handleRequest(getCurrentStatus),
    getEntitlement: () => handleRequest(getCurrentStatus),

    // Controls
    getMode: () => mode,
    getPurchasedStatus: () => purchasedStatus,

    setMode(nextMode) {
      if (!BILLING_MODES.includes(nextMode)) {
        throw new Error(
          `mode must be one of ${BILLING_MODES.join(', ')}, received "${nextMode}"`,
        );
      }
      mode = nextMode;
    },

    setEntitlement(entitlement, expiresAt) {
      purchasedStatus = { entitlement, expiresAt };
    },
  };
}
