export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const RADII = { sheet: 24, card: 16, control: 12, badge: 8, pill: 28 };

/** Centers one column on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
};
