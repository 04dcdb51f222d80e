import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { localNotifications } from "#services";

import { useOpenNotification } from "../notifications";
import { useServices, useSession } from "../shell";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

export function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: localNotifications.getPermission,
    // The user may have changed it in Settings.
    refetchOnWindowFocus: "always",
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: localNotifications.requestPermission,
    onSuccess: (status) =>
      queryClient.setQueryData(PERMISSION_QUERY_KEY, status),
  });
  const { openSettings } = localNotifications;
  return { permission, requestPermission, openSettings };
}

/** Shows the signed-in user's push messages as system notifications. */
export function usePushRegistration() {
  const { push } = useServices();
  const { userId } = useSession();
  const { permission, requestPermission } = useNotificationPermission();

  useEffect(() => {
    // A browser allows the prompt only after a press.
    if (permission === "undetermined" && Platform.OS !== "web")
      requestPermission();
  }, [permission, requestPermission]);

  useEffect(() => {
    if (permission !== "granted") return undefined;
    push.register(userId);
    const unsubscribe = push.onReceive(localNotifications.showMessage);
    return () => {
      unsubscribe();
      push.register(null);
    };
  }, [push, userId, permission]);
}

/** Opens the target of each system notification that the user taps. */
export function useNotificationTaps() {
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(
    () => localNotifications.onOpen((message) => openNotification(message)),
    []
  );
}
