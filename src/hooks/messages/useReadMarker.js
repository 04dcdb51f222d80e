import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useIsOffline } from "../shell";
import {
  useConversationQuery,
  useMarkMessagesReadMutation,
} from "./useMessages";

const getIsAppFocused = () => focusManager.isFocused();

/** Marks the messages up to `sequence` as read while the user can see them. */
export function useReadMarker(target, sequence) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(
    focusManager.subscribe,
    getIsAppFocused
  );
  const isOffline = useIsOffline();
  const { data: conversation } = useConversationQuery(target);
  const { mutate: markRead } = useMarkMessagesReadMutation(target);
  const shouldMarkRead =
    isScreenFocused &&
    isAppFocused &&
    !isOffline &&
    conversation?.unreadCount > 0;

  useEffect(() => {
    if (shouldMarkRead && sequence) markRead(sequence);
  }, [shouldMarkRead, sequence, markRead]);
}
