import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

function getOldestDataTime(queryCache) {
  const updateTimes = queryCache
    .findAll({ type: "active" })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return updateTimes.length ? Math.min(...updateTimes) : null;
}

/** Returns when the oldest data on the mounted screens was fetched, or null. */
export function useOldestDataTime() {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    // The cache also changes while another component renders.
    (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache]
  );
  return useSyncExternalStore(subscribe, () => getOldestDataTime(queryCache));
}
