export const DEFAULT_SETTINGS = {
  onboarded: false,
  defaultState: null,
  lockEnabled: false,
  entitlement: 'free',
  entitlementExpiresAt: null,
  entitlementCheckedAt: null,
  businessName: '',
  businessAddress: '',
  businessPhone: '',
  // True from the confirmation of "Delete all data" until its last step.
  isDeletionPending: false,
};

/** Returns the settings after "Delete all data", which keeps the purchase. */
export function getSettingsAfterDeletion(settings) {
  const { entitlement, entitlementExpiresAt, entitlementCheckedAt } = settings;
  return {
    ...DEFAULT_SETTINGS,
    entitlement,
    entitlementExpiresAt,
    entitlementCheckedAt,
  };
}
