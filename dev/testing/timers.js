/**
 * Navigators and toasts end their animations on real timers, between a test's
 * steps. Like `waitFor`, this suspends the act environment for such updates.
 */
function runOutsideActEnvironment(callback, ...args) {
  const { IS_REACT_ACT_ENVIRONMENT: wasActEnvironment } = globalThis;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    callback(...args);
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
  }
}

/**
 * Returns the function that cancels the delayed timers, such as cache writes and
 * retries, which would outlive a test.
 */
export function wrapSetTimeout() {
  const { setTimeout: startTimer, clearTimeout: cancelTimer } = globalThis;
  const delayedTimers = new Set();

  globalThis.setTimeout = (callback, delayMs, ...args) => {
    const timer = startTimer(
      runOutsideActEnvironment,
      delayMs,
      callback,
      ...args
    );
    if (delayMs > 0) delayedTimers.add(timer);
    return timer;
  };

  return () => {
    delayedTimers.forEach((timer) => cancelTimer(timer));
    delayedTimers.clear();
  };
}
