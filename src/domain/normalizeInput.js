// Soft hyphen, zero-width characters and text direction marks.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/**
 * Prepares typed or pasted text for parsing and matching, never for storage.
 * NFKC converts full-width digits, ligatures and no-break spaces to ASCII.
 */
export function normalizeInput(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}
