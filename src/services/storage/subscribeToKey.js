/** The phone has one JavaScript runtime, so nothing else writes its storage. */
export function subscribeToKey() {
  return () => {};
}
