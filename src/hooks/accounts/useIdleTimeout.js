/** For the website only: the phone has the app lock instead. */
import { useEffect, useState } from "react";

import { MINUTE_MS } from "#utils";

import { useEndSession, useSession } from "../shell";

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
const WARNING_DURATION_MS = 2 * MINUTE_MS;
const CHECK_INTERVAL_MS = 1000;
const ACTIVITY_EVENTS = ["pointerdown", "keydown", "wheel", "input", "click"];
// In localStorage, so that every tab shares it and it outlasts a closed tab.
const DEADLINE_KEY = "tercet:idleDeadline";

const getRemainingMs = () => localStorage.getItem(DEADLINE_KEY) - Date.now();

const extendDeadline = () =>
  localStorage.setItem(DEADLINE_KEY, Date.now() + IDLE_TIMEOUT_MS);

function handleActivity() {
  // Once the warning is due, only its button extends the deadline.
  if (getRemainingMs() > WARNING_DURATION_MS) extendDeadline();
}

/**
 * Ends the session after 30 minutes without input in any tab.
 *
 * @returns {{remainingSeconds: number | null, extendSession: () => void}}
 *   `remainingSeconds` is null until the warning is due.
 */
export function useIdleTimeout() {
  const { isRestored, userId } = useSession();
  const endSession = useEndSession();
  const [remainingSeconds, setRemainingSeconds] = useState(null);

  useEffect(() => {
    if (isRestored && !userId) localStorage.removeItem(DEADLINE_KEY);
  }, [isRestored, userId]);

  useEffect(() => {
    if (!userId) return undefined;
    if (localStorage.getItem(DEADLINE_KEY) === null) extendDeadline();
    if (getRemainingMs() <= 0) {
      endSession("idle");
      return undefined;
    }

    const timer = setInterval(() => {
      const remainingMs = Math.max(getRemainingMs(), 0);
      const isWarningDue = remainingMs <= WARNING_DURATION_MS;
      setRemainingSeconds(isWarningDue ? Math.ceil(remainingMs / 1000) : null);
      if (remainingMs === 0) {
        clearInterval(timer);
        endSession("idle");
      }
    }, CHECK_INTERVAL_MS);

    const controller = new AbortController();
    const options = { capture: true, passive: true, signal: controller.signal };
    for (const eventName of ACTIVITY_EVENTS) {
      window.addEventListener(eventName, handleActivity, options);
    }

    return () => {
      clearInterval(timer);
      controller.abort();
      setRemainingSeconds(null);
    };
  }, [userId, endSession]);

  function extendSession() {
    if (getRemainingMs() > 0) extendDeadline();
    setRemainingSeconds(null);
  }

  return { remainingSeconds, extendSession };
}
