/** The flag that the app offers when an asset gets one of these statuses. */
export const SUGGESTED_FLAGS = {
  disposed_ghost: {
    type: 'ghost_asset',
    description:
      'The owner reports that the business no longer has this asset.',
  },
  misclassified: {
    type: 'real_vs_personal',
    description:
      'The owner disputes whether this asset is real or personal property.',
  },
};
