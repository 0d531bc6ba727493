import { formatCount, joinDetails } from './text';

export const ENTITLEMENTS = ['free', 'pro', 'lifetime'];
export const FREE_ASSET_LIMIT = 10;
export const FREE_NOTICE_LIMIT = 1;

export function isPaid(entitlement) {
  return entitlement === 'pro' || entitlement === 'lifetime';
}

/** The count exceeds the limit after a lapse. */
export function formatFreeAssetUsage(assetCount) {
  return assetCount > FREE_ASSET_LIMIT
    ? joinDetails(
        formatCount(assetCount, 'asset'),
        `Free plan includes ${FREE_ASSET_LIMIT}`,
      )
    : `${assetCount} of ${FREE_ASSET_LIMIT} free assets`;
}

/** Thrown by an action that the free tier does not include. */
export class UpgradeRequiredError extends Error {
  constructor(feature) {
    super(`feature "${feature}" requires a paid entitlement`);
    this.feature = feature;
  }
}
