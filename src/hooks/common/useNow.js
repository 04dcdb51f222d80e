import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Returns the time in milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 10_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const timer = setInterval(refreshNow, intervalMs);
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener("change", refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
