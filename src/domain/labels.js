// The keys of each object are the stored enum values, in display order.

export const CATEGORY_LABELS = {
  equipment: 'Equipment',
  furniture: 'Furniture',
  machinery: 'Machinery',
  inventory: 'Inventory',
  fixtures: 'Fixtures',
};

export const ASSET_STATUS_LABELS = {
  in_use: 'In use',
  disposed_ghost: 'Disposed/ghost',
  misclassified: 'Misclassified',
};

export const NOTICE_STATUS_LABELS = {
  open: 'Open',
  filed: 'Filed',
  closed: 'Closed',
};

export const FLAG_TYPE_LABELS = {
  over_assessment: 'Over-assessment',
  under_depreciation: 'Under-depreciation',
  real_vs_personal: 'Real vs. personal',
  duplicate_account: 'Duplicate account',
  ghost_asset: 'Ghost asset',
};

export const PHOTO_PURPOSE_LABELS = {
  depreciation: 'Depreciation',
  disposal: 'Disposal',
  ghost: 'Ghost',
};

export const REMINDER_KIND_LABELS = {
  d30: '30 days before',
  d14: '14 days before',
  d7: '7 days before',
  d1_free: 'Deadline reminder',
  due: 'On the deadline',
  annual: 'Yearly reassessment',
};

export const FIGURES_LABEL = 'user-entered figures, not a valuation';
export const UNKNOWN_COST_LABEL = 'Not entered';
