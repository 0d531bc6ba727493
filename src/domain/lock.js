const LOCK_TIMEOUT_MS = 60000;

/** A negative duration means that the clock was set back, so the true duration is unknown. */
export function hasLockTimeoutElapsed(backgroundedAtMs, nowMs) {
  const durationMs = nowMs - backgroundedAtMs;
  return durationMs > LOCK_TIMEOUT_MS || durationMs < 0;
}
