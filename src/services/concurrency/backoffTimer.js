const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules `callback` after a delay that doubles until `reset` is called. */
export function createBackoffTimer(callback) {
  let attemptCount = 0;
  let timeoutId;

  return {
    schedule(minDelayMs = 0) {
      const delayMs = Math.min(
        INITIAL_DELAY_MS * 2 ** attemptCount,
        MAX_DELAY_MS
      );
      attemptCount += 1;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, Math.max(delayMs, minDelayMs));
    },
    reset() {
      attemptCount = 0;
      clearTimeout(timeoutId);
    },
  };
}
