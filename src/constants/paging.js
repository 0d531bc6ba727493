/** About two screens of asset rows. */
export const FIRST_PAGE_SIZE = 12;

/** The number of flags and assets on a detail screen before "See all". */
export const PREVIEW_ROW_COUNT = 5;
