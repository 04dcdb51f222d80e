import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { hasFailedToRefresh } from "./queryClient";

/** Returns `selectValue(queries)` for the queries of the mounted screens. */
function useActiveQueries(selectValue) {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    // The cache also changes while another component renders.
    (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache]
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(queryCache.findAll({ type: "active" }))
  );
}

/** Returns when the oldest data on the mounted screens was fetched, or null. */
export function useOldestDataTime() {
  return useActiveQueries((queries) => {
    const times = queries
      .map(({ state }) => state.dataUpdatedAt)
      .filter(Boolean);
    return times.length ? Math.min(...times) : null;
  });
}

/** On a poor signal, requests fail although the device reports a connection. */
export function useHasRefreshFailed() {
  return useActiveQueries((queries) => queries.some(hasFailedToRefresh));
}
