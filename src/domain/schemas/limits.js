export const MAX_NAME_LENGTH = 80;
export const MAX_LINE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_QUANTITY = 999999;
