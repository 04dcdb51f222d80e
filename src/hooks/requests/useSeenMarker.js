import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { markBookingSeen } from "#services";

import { useIsOffline } from "../shell";

/** Reports an open request as seen once it is on screen in the foreground. */
export function useSeenMarker({ id, status, seenAt }) {
  const { mutate } = useMutation({ mutationFn: markBookingSeen, retry: 2 });
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  const isOffline = useIsOffline();
  const shouldMark =
    status === "requested" &&
    !seenAt &&
    isScreenFocused &&
    isAppFocused &&
    !isOffline;

  useEffect(() => {
    if (shouldMark) mutate(id);
  }, [shouldMark, id, mutate]);
}
