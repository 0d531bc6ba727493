import { hasLockTimeoutElapsed } from '../../src/domain/lock';

const BACKGROUNDED_AT_MS = Date.UTC(2027, 3, 24, 15);

test.each([
  [0, false],
  [60000, false],
  [60001, true],
])('after %i ms in the background returns %s', (durationMs, expected) => {
  const nowMs = BACKGROUNDED_AT_MS + durationMs;

  expect(hasLockTimeoutElapsed(BACKGROUNDED_AT_MS, nowMs)).toBe(expected);
});

test('returns true when the clock was set back', () => {
  expect(
    hasLockTimeoutElapsed(BACKGROUNDED_AT_MS, BACKGROUNDED_AT_MS - 1),
  ).toBe(true);
});
