import { searchStateReferences } from '../../src/domain/stateReferences';

function searchCodes(query) {
  return searchStateReferences(query).map(state => state.code);
}

test('lists the 50 states and DC for an empty query', () => {
  expect(searchCodes('')).toHaveLength(51);
});

test.each([
  [' TEXAS ', ['TX']],
  ['carolina', ['NC', 'SC']],
  ['new  york', ['NY']],
  ['D.C.', ['DC']],
  ['Washington DC', ['DC']],
  ['Washington, D.C.', ['DC']],
  ['Ontario', []],
])('matches %j to %j', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});

test('lists the state with a matching postal code first', () => {
  expect(searchCodes('in')[0]).toBe('IN');
});
