/**
 * Returns the function that cancels the delayed timers, such as cache writes and
 * retries, which would outlive a test.
 */
export function trackTimers() {
  const { setTimeout: startTimer, clearTimeout: cancelTimer } = globalThis;
  const delayedTimers = new Set();

  globalThis.setTimeout = (callback, delayMs, ...args) => {
    const timer = startTimer(callback, delayMs, ...args);
    if (delayMs > 0) delayedTimers.add(timer);
    return timer;
  };

  return () => {
    delayedTimers.forEach((timer) => cancelTimer(timer));
    delayedTimers.clear();
  };
}
