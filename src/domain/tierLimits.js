export const ENTITLEMENTS = ['free', 'pro', 'lifetime'];
export const FREE_ASSET_LIMIT = 10;
export const FREE_NOTICE_LIMIT = 1;

export function isPaid(entitlement) {
  return entitlement === 'pro' || entitlement === 'lifetime';
}

/** Thrown by an action that the free tier does not include. */
export class UpgradeRequiredError extends Error {
  constructor(feature) {
    super(`feature "${feature}" requires a paid entitlement`);
    this.feature = feature;
  }
}
