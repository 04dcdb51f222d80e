import { useEffect, useEffectEvent } from "react";

import { invalidateAfterChange } from "./queryClient";
import { useServices } from "./useServices";

/** Calls `onEvent(payload)` for each socket event named `eventName`. */
export function useRealtimeEvent(eventName, onEvent) {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () => realtime.subscribe(eventName, (payload) => handleEvent(payload)),
    [realtime, eventName]
  );
}

/**
 * Connects the socket, and invalidates each query whose `meta.invalidatedBy`
 * lists an event that arrives, or that was possibly missed before a connection.
 */
export function useRealtimeInvalidation(queryClient) {
  const { realtime } = useServices();

  useRealtimeEvent("connect", () =>
    invalidateAfterChange(queryClient, {
      predicate: ({ meta }) => Boolean(meta?.invalidatedBy),
    })
  );

  useEffect(
    () =>
      realtime.subscribeToAll((eventName) =>
        invalidateAfterChange(queryClient, {
          predicate: ({ meta }) => meta?.invalidatedBy?.includes(eventName),
        })
      ),
    [realtime, queryClient]
  );

  useEffect(() => realtime.connect(), [realtime]);
}
