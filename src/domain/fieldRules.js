import { string } from 'yup';
import { getYear, parseCalendarDate } from './calendarDate';
import { MAX_CENTS, formatCents, formatInteger, parseMoney } from './money';
import { normalizeInput } from './normalizeInput';

const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;

const MONEY_MESSAGES = {
  not_a_number: 'Enter the amount in digits, like 1,250.50',
  negative: 'Enter an amount of 0 or more',
  ambiguous_separator:
    'Use commas for thousands and a period for cents, like 1,250.50',
  too_many_decimals: 'Use at most two digits after the period',
  too_large: `Enter an amount up to ${formatCents(MAX_CENTS)}`,
};

function parseInteger(text) {
  const integerText = normalizeInput(text);
  return INTEGER_PATTERN.test(integerText)
    ? Number(integerText.replaceAll(',', ''))
    : NaN;
}

/**
 * Builds the rule of an optional field. getMessage(text, context) receives
 * trimmed, non-empty text and returns the error message, or a falsy value.
 */
function buildRule(getMessage) {
  return string()
    .trim()
    .nullable()
    .test((text, { createError, options }) => {
      const message = text && getMessage(text, options.context);
      return message ? createError({ message }) : true;
    });
}

export function buildTextRule(maxLength) {
  return buildRule(text => {
    // Counts code points, as length() does in the database's constraints.
    const length = [...text].length;
    return (
      length > maxLength &&
      `Use at most ${formatInteger(maxLength)} characters. This has ${formatInteger(length)}.`
    );
  });
}

export function buildMoneyRule() {
  return buildRule(text => MONEY_MESSAGES[parseMoney(text).error]);
}

/** The validation context must have today. */
export function buildYearRule({ minYear, maxYearsAhead }) {
  return buildRule((text, { today }) => {
    const year = parseInteger(text);
    const maxYear = getYear(today) + maxYearsAhead;
    const isValid = year >= minYear && year <= maxYear;
    return !isValid && `Enter a year from ${minYear} to ${maxYear}`;
  });
}

export function buildCountRule(maxCount) {
  return buildRule(text => {
    const count = parseInteger(text);
    const isValid = count >= 1 && count <= maxCount;
    return (
      !isValid && `Enter a whole number from 1 to ${formatInteger(maxCount)}`
    );
  });
}

export function buildDateRule() {
  return buildRule(
    text => !parseCalendarDate(text).isValid() && 'Choose a valid date',
  );
}

export function toOptionalCents(text) {
  return text ? parseMoney(text).cents : null;
}

export function toOptionalInteger(text) {
  return text ? parseInteger(text) : null;
}

export function toMoneyText(cents) {
  return Number.isInteger(cents) ? formatCents(cents).replace('$', '') : '';
}
