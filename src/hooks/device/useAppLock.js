import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { deviceSecurity } from "#services";
import { useAppLockStore, usePreferencesStore } from "#stores";
import { MINUTE_MS } from "#utils";

import { useSession } from "../shell";

// Long enough to pick a receipt or copy a code from another app.
const GRACE_PERIOD_MS = MINUTE_MS;

const setIsUnlocked = (isUnlocked) => useAppLockStore.setState({ isUnlocked });

function lockAfterGracePeriod() {
  let backgroundedAt = null;
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") {
      backgroundedAt ??= Date.now();
    } else if (appState === "active" && backgroundedAt !== null) {
      // The absolute value also locks after the clock was set back.
      if (Math.abs(Date.now() - backgroundedAt) >= GRACE_PERIOD_MS)
        setIsUnlocked(false);
      backgroundedAt = null;
    }
  });
  return () => subscription.remove();
}

/** Asks for biometrics or the passcode. Resolves with whether they matched. */
export function useUnlockAppMutation() {
  const { t } = useTranslation("device");
  return useMutation({
    mutationFn: () => deviceSecurity.authenticateOwner(t("appLock.prompt")),
    onSuccess: (isOwner) => isOwner && setIsUnlocked(true),
  });
}

/** Protects a signed-in user's data, and returns whether the app is locked. */
export function useAppLock() {
  const { userId } = useSession();
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled);
  const isUnlocked = useAppLockStore((state) => state.isUnlocked);

  useEffect(() => {
    if (userId) {
      deviceSecurity.hideFromTaskSwitcher();
      return lockAfterGracePeriod();
    }
    // The next session starts with a password, which needs no second check.
    setIsUnlocked(true);
    return undefined;
  }, [userId]);

  return { isLocked: isEnabled && userId !== null && !isUnlocked };
}

/** Changing the setting in either direction needs the device's owner. */
export function useAppLockSetting() {
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled);
  const unlockApp = useUnlockAppMutation();
  const { data: isAvailable = false } = useQuery({
    queryKey: ["canAuthenticate"],
    queryFn: deviceSecurity.canAuthenticate,
  });

  const setIsEnabled = (isAppLockEnabled) =>
    unlockApp.mutate(undefined, {
      onSuccess(isOwner) {
        // Without a passcode there is no owner to ask, and nothing to lock with.
        if (isOwner || !isAvailable)
          usePreferencesStore.setState({ isAppLockEnabled });
      },
    });

  return { isAvailable, isEnabled, setIsEnabled };
}
