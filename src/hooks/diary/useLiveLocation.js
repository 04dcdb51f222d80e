import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { formatTime } from "#utils";

import { useProfileQuery } from "../accounts";
import { useServices } from "../shell";
import { useLocationPermission } from "./useLocation";
import { useAvailableNowSlot } from "./useSlots";

/** Returns the slot during which this device shares its location, if any. */
export function useLiveLocationSlot() {
  const slot = useAvailableNowSlot();
  const { data: profile } = useProfileQuery();
  const { permission } = useLocationPermission();
  // The server refuses updates until it has both the slot and the setting.
  const isSynced = !slot?.syncStatus && !profile?.syncStatus;
  return isSynced && profile?.shareLiveLocation && permission === "granted"
    ? slot
    : undefined;
}

/** Runs live updates for as long as `useLiveLocationSlot` returns a slot. */
export function useLiveLocationUpdates({ onError }) {
  const { t } = useTranslation("diary");
  const { location } = useServices();
  const { id, end } = useLiveLocationSlot() ?? {};
  // A shared scope runs the two mutations in order.
  const scope = { id: "liveLocation" };
  const { mutate: stopUpdates } = useMutation({
    scope,
    mutationFn: location.stopLiveUpdates,
  });
  const { mutate: startUpdates } = useMutation({
    scope,
    mutationFn: location.startLiveUpdates,
    // Android refuses a start in the background. A retry waits for the foreground.
    retry: 1,
    onError,
  });

  useEffect(() => {
    if (!id) return undefined;
    startUpdates({
      slot: { id, end },
      title: t("liveLocation.notificationTitle"),
      body: t("liveLocation.notificationBody", { time: formatTime(end) }),
    });
    return stopUpdates;
  }, [id, end, startUpdates, stopUpdates, t]);
}
