import { toggleSetMember } from '../../src/utils/toggleSetMember';

test('adds a member that is absent', () => {
  expect(toggleSetMember(new Set(['a']), 'b')).toEqual(new Set(['a', 'b']));
});

test('removes a member that is present', () => {
  expect(toggleSetMember(new Set(['a', 'b']), 'a')).toEqual(new Set(['b']));
});

test('treats null as an empty set', () => {
  expect(toggleSetMember(null, 'a')).toEqual(new Set(['a']));
});

test('leaves its argument unchanged', () => {
  const set = new Set(['a']);

  toggleSetMember(set, 'a');

  expect(set).toEqual(new Set(['a']));
});
