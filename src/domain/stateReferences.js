import STATE_REFERENCES from '../assets/stateReferences.json';
import { foldText } from './searchText';

const ALIASES_BY_CODE = { DC: 'washington dc' };

export function getStateReference(stateCode) {
  return STATE_REFERENCES.find(({ code }) => code === stateCode);
}

/** Matches names and postal codes. An exact code match is listed first. */
export function searchStateReferences(query) {
  const foldedQuery = foldText(query.replace(/[.,]/g, ''));
  const codeMatches = STATE_REFERENCES.filter(
    ({ code }) => foldText(code) === foldedQuery,
  );
  const nameMatches = STATE_REFERENCES.filter(
    ({ code, name }) =>
      foldText(name).includes(foldedQuery) ||
      ALIASES_BY_CODE[code]?.includes(foldedQuery),
  );
  return [...new Set([...codeMatches, ...nameMatches])];
}

export function isPropertyTaxed(stateReference) {
  return stateReference.taxabilityStatus === 'taxable';
}
