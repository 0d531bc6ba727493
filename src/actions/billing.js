import { ENTITLEMENTS, isPaid } from '../domain/tierLimits';
import { ignoreRejection } from '../utils/ignoreRejection';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { syncDevice } from './deviceSync';
import { mergeSettingsInMemory, updateSettings } from './settings';

const STORE_TIMEOUT_MS = 15000;

export async function readBillingResponse(request) {
  const response = await rejectAfterTimeout(request, STORE_TIMEOUT_MS);
  if (!ENTITLEMENTS.includes(response?.entitlement)) {
    throw new Error(
      `entitlement must be one of ${ENTITLEMENTS}, received "${response?.entitlement}"`,
    );
  }
  return response;
}

async function applyBillingResponse(
  context,
  { entitlement, expiresAt = null },
) {
  const { services, store } = context;
  const { settings, entitlementRevision } = store.getState();
  const changes = {
    entitlement,
    entitlementExpiresAt: expiresAt,
    entitlementCheckedAt: services.clock.getNow().toISOString(),
  };
  store.setState({ entitlementRevision: entitlementRevision + 1 });
  // The response holds even if caching it fails: the next refresh caches it again.
  mergeSettingsInMemory(store, changes);
  await ignoreRejection(updateSettings(context, {}));
  if (entitlement !== settings.entitlement) {
    syncDevice(context);
  }
}

/**
 * Discards the response when a paid one, such as a purchase, was applied during
 * the request. Resolves to the entitlement of the response.
 */
async function applyUnlessStale(context, request) {
  const initialRevision = context.store.getState().entitlementRevision;
  const response = await readBillingResponse(request);
  const { settings, entitlementRevision } = context.store.getState();
  const isStale =
    entitlementRevision !== initialRevision && isPaid(settings.entitlement);
  if (!isStale) {
    await applyBillingResponse(context, response);
  }
  return response.entitlement;
}

export function loadProducts({ services }) {
  return rejectAfterTimeout(services.billing.getProducts(), STORE_TIMEOUT_MS);
}

export async function purchaseProduct(context, productId) {
  const response = await readBillingResponse(
    context.services.billing.purchase(productId),
  );
  if (!isPaid(response.entitlement)) {
    throw new Error(`purchase("${productId}") returned a free entitlement`);
  }
  await applyBillingResponse(context, response);
}

/** Resolves to the entitlement that the store reports. */
export async function restorePurchases(context) {
  return applyUnlessStale(context, context.services.billing.restore());
}

export async function refreshEntitlement(context) {
  return applyUnlessStale(context, context.services.billing.getEntitlement());
}
