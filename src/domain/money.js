import { normalizeInput } from './normalizeInput';

export const MAX_CENTS = 999999999999;

const CURRENCY_PREFIX_PATTERN = /^(?:usd|us(?=\$))?\s*\$?\s*/i;
const CURRENCY_SUFFIX_PATTERN = /\s*(?:usd|\$)$/i;
const NEGATIVE_PATTERN = /^[-−–(].*\d|\d[-−–]$/;
const DIGITS_AND_SEPARATORS_PATTERN = /^(?=.*\d)[\d,. ]+$/;
const US_AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/**
 * Parses a US dollar amount without rounding. Returns { cents }, or { error }
 * with one of: negative, not_a_number, ambiguous_separator, too_many_decimals,
 * too_large.
 */
export function parseMoney(text) {
  const amountText = normalizeInput(text)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  if (NEGATIVE_PATTERN.test(amountText)) {
    return { error: 'negative' };
  }
  if (!DIGITS_AND_SEPARATORS_PATTERN.test(amountText)) {
    return { error: 'not_a_number' };
  }
  const match = US_AMOUNT_PATTERN.exec(amountText);
  if (!match) {
    return { error: 'ambiguous_separator' };
  }
  const [, dollarDigits, centDigits = ''] = match;
  if (centDigits.length > 2) {
    return { error: 'too_many_decimals' };
  }
  const cents = Number(
    dollarDigits.replaceAll(',', '') + centDigits.padEnd(2, '0'),
  );
  return cents > MAX_CENTS ? { error: 'too_large' } : { cents };
}

/** Formats 1250 as "1,250". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 125000 as "$1,250.00", for PDFs. */
export function formatCentsWithDecimals(cents) {
  const digits = String(cents).padStart(3, '0');
  return `$${formatInteger(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

/** Formats 125000 as "$1,250" and 125050 as "$1,250.50", for screens. */
export function formatCents(cents) {
  return formatCentsWithDecimals(cents).replace(/\.00$/, '');
}
