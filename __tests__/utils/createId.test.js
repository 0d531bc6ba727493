import { createId } from '../../src/utils/createId';

const UUID_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test('returns version 4 UUIDs', () => {
  const ids = Array.from({ length: 100 }, createId);

  expect(ids.filter(id => !UUID_PATTERN.test(id))).toEqual([]);
});

test('returns a different id on each call', () => {
  const ids = Array.from({ length: 1000 }, createId);

  expect(new Set(ids).size).toBe(1000);
});
