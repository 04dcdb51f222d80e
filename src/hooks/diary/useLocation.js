import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../shell";

const PERMISSION_QUERY_KEY = ["locationPermission"];

/** `permission` is undefined until it is read. Browsers have no `openSettings`. */
export function useLocationPermission() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: location.getPermission,
    // Rereads the permission when the user returns from Settings.
    staleTime: 0,
  });

  async function requestPermission() {
    const status = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    return status;
  }

  return { permission, requestPermission, openSettings: location.openSettings };
}

/**
 * `requestPosition` resolves with `{lat, lng}`, or with null after setting
 * `failure` to "denied" or "unavailable".
 */
export function useCurrentPosition() {
  const { location } = useServices();
  const { permission, requestPermission, openSettings } =
    useLocationPermission();
  const [{ isLocating = false, failure = null }, setAttempt] = useState({});

  async function requestPosition() {
    setAttempt({ isLocating: true });
    try {
      const isGranted = (await requestPermission()) === "granted";
      const position = isGranted ? await location.getCurrentPosition() : null;
      setAttempt({ failure: isGranted ? null : "denied" });
      return position;
    } catch {
      setAttempt({ failure: "unavailable" });
      return null;
    }
  }

  const isFailureResolved = failure === "denied" && permission === "granted";
  return {
    requestPosition,
    isLocating,
    failure: isFailureResolved ? null : failure,
    openSettings,
  };
}
