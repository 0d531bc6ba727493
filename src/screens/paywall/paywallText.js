import { formatInstantAsDate } from '../../domain/calendarDate';
import { FREE_ASSET_LIMIT } from '../../domain/tierLimits';
import { formatCount } from '../../domain/text';

export const STORE_UNAVAILABLE = {
  icon: 'cloud-off-outline',
  title: 'Store unavailable, try later',
  message: 'Your plan and your records are unchanged.',
};

export const NOTHING_TO_RESTORE = {
  icon: 'information-outline',
  tone: 'primary',
  title: 'Nothing to restore',
  message: 'This store account has no active purchase.',
};

export const REASONS_BY_FEATURE = {
  addAsset: `You have used all ${FREE_ASSET_LIMIT} free assets.`,
  addNotice: 'The free plan holds one notice.',
  addPhoto: 'Adding photos is part of Pro.',
  evidencePdf: 'The evidence PDF is part of Pro.',
  checklistPdf: 'The checklist PDF is part of Pro.',
  nextYear: 'Starting the next tax year is part of Pro.',
};

export function describeProduct({ id, priceLabel, trialDayCount }) {
  if (id === 'lifetime') {
    return {
      title: 'Lifetime',
      subtitle: 'Pay once',
      buyLabel: 'Unlock for life',
      terms: `One payment of ${priceLabel}.`,
    };
  }
  if (trialDayCount > 0) {
    return {
      title: 'Annual',
      badge: `${formatCount(trialDayCount, 'day')} free`,
      subtitle: 'Billed yearly after the trial',
      buyLabel: `Start ${trialDayCount}-day free trial`,
      terms: `Then ${priceLabel} a year until you cancel.`,
    };
  }
  return {
    title: 'Annual',
    subtitle: 'Billed yearly',
    buyLabel: 'Subscribe',
    terms: `${priceLabel} a year until you cancel.`,
  };
}

export function describePlan({ entitlement, entitlementExpiresAt }) {
  if (entitlement === 'lifetime') {
    return {
      title: 'Pro, lifetime',
      subtitle: 'Never expires',
      billingNote: 'There is nothing more to pay.',
    };
  }
  if (entitlement === 'pro') {
    return {
      title: 'Pro, annual',
      subtitle: entitlementExpiresAt
        ? `Active through ${formatInstantAsDate(entitlementExpiresAt)}`
        : 'Active',
      billingNote:
        "Manage or cancel it in your app store's subscription settings.",
    };
  }
  return {
    title: 'Free plan',
    subtitle: `One notice and ${FREE_ASSET_LIMIT} assets`,
  };
}
