/** Runs at an offset from Date.now(), so Jest's fake timers advance it too. */
export function createFakeClock() {
  let offsetMs = 0;

  return {
    getNow: () => new Date(Date.now() + offsetMs),

    // Controls
    getOffsetMs: () => offsetMs,

    /** now is a Date, or a string or number that the Date constructor accepts. */
    setNow(now) {
      offsetMs = new Date(now).getTime() - Date.now();
    },

    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
