export const CATEGORY_APPEARANCE = {
  equipment: { icon: 'tools' },
  furniture: { icon: 'table-furniture' },
  machinery: { icon: 'robot-industrial' },
  inventory: { icon: 'package-variant-closed' },
  fixtures: { icon: 'ceiling-light-outline' },
};

export const ASSET_STATUS_APPEARANCE = {
  in_use: {
    icon: 'check-circle-outline',
    tone: 'success',
    chartColor: 'chartInUse',
  },
  disposed_ghost: {
    icon: 'ghost-outline',
    tone: 'accent',
    chartColor: 'chartGhost',
  },
  misclassified: {
    icon: 'home-switch-outline',
    tone: 'warning',
    chartColor: 'chartMisclassified',
  },
};

export const FLAG_TYPE_APPEARANCE = {
  over_assessment: { icon: 'scale-unbalanced', tone: 'primary' },
  under_depreciation: { icon: 'trending-down', tone: 'primary' },
  real_vs_personal: { icon: 'home-switch-outline', tone: 'warning' },
  duplicate_account: { icon: 'content-duplicate', tone: 'primary' },
  ghost_asset: { icon: 'ghost-outline', tone: 'accent' },
};
