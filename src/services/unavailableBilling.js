async function rejectRequest() {
  throw new Error('No store is connected to the billing service');
}

/** The release build's billing. It never grants an entitlement. */
export const unavailableBilling = {
  getProducts: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
};
