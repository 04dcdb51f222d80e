// These library components end their animations on real timers, which can fire
// between the steps of a test.
const ANIMATED_COMPONENT_PATTERN =
  /^(Animated\(.+\)|BottomTabView|FlashMessage|StackView)$/;

/** Drops only their act warnings. Those of the app's own components remain. */
export function ignoreAnimationActWarnings() {
  const logError = console.error;
  console.error = (message, ...args) => {
    const isIgnored =
      String(message).includes("not wrapped in act") &&
      ANIMATED_COMPONENT_PATTERN.test(args[0]);
    if (!isIgnored) logError(message, ...args);
  };
}
