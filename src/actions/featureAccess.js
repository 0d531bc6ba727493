import { countAssets } from '../database/assetTotals';
import { countNotices } from '../database/notices';
import {
  FREE_ASSET_LIMIT,
  FREE_NOTICE_LIMIT,
  UpgradeRequiredError,
  isPaid,
} from '../domain/tierLimits';

/** feature is addAsset, addNotice, addPhoto, evidencePdf, checklistPdf or nextYear. */
export function isFeatureAvailable({ services, store }, feature) {
  if (isPaid(store.getState().settings.entitlement)) {
    return true;
  }
  if (feature === 'addAsset') {
    return countAssets(services.database) < FREE_ASSET_LIMIT;
  }
  if (feature === 'addNotice') {
    return countNotices(services.database) < FREE_NOTICE_LIMIT;
  }
  return false;
}

export function assertFeatureAvailable(context, feature) {
  if (!isFeatureAvailable(context, feature)) {
    throw new UpgradeRequiredError(feature);
  }
}
