import { useSyncExternalStore } from "react";

const mediaQuery = window.matchMedia("(prefers-contrast: more)");

function subscribeToMediaQuery(listener) {
  mediaQuery.addEventListener("change", listener);
  return () => mediaQuery.removeEventListener("change", listener);
}

export function useIsHighContrastPreferred() {
  return useSyncExternalStore(subscribeToMediaQuery, () => mediaQuery.matches);
}
