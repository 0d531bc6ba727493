import { normalizeInput } from './normalizeInput';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode decomposition leaves unchanged.
const CHARACTER_REPLACEMENTS = {
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
  '×': 'x',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Removes differences of case, accents, punctuation style and spacing. Two
 * apostrophes, which a double prime decomposes to, count as an inch mark.
 */
export function foldText(text) {
  return normalizeInput(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(
      REPLACED_CHARACTER_PATTERN,
      character => CHARACTER_REPLACEMENTS[character],
    )
    .replaceAll("''", '"');
}

/**
 * Builds Asset.searchText. The name is first and the separator sorts before
 * every printable character, so ordering by the column orders by name.
 */
export function buildSearchText({ name, tag, location }) {
  return [name, tag, location].filter(Boolean).map(foldText).join('\n');
}

export function splitSearchTerms(query) {
  return [...new Set(foldText(query).split(' ').filter(Boolean))];
}
