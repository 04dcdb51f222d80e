/** Calls `listener` when another tab writes `key`. Returns the unsubscribe function. */
export function subscribeToKey(key, listener) {
  function handleStorageEvent(event) {
    if (event.key === key) listener();
  }

  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}
