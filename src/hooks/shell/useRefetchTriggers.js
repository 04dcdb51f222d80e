import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useIsOffline } from "./useServices";

/** Refetches stale queries when the app reconnects or returns to the foreground. */
export function useRefetchTriggers() {
  const isOffline = useIsOffline();

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active")
    );
    return () => subscription.remove();
  }, []);
}
