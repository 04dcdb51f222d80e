import { QueryCache, QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 20_000;
const MAX_RETRY_COUNT = 1;
const REFUSED_STATUSES = [403, 404];

export function hasFailedToRefresh({ state }) {
  return state.data !== undefined && Boolean(state.error?.isTransient);
}

function shouldRetryQuery(failureCount, error) {
  return error.status >= 500 && failureCount < MAX_RETRY_COUNT;
}

/** Data that the user may no longer read must leave the screen and the storage. */
function dropRefusedData(error, query) {
  if (REFUSED_STATUSES.includes(error.status)) {
    query.setState({ data: undefined, dataUpdatedAt: 0 });
  }
}

export function createQueryClient() {
  // With networkMode "always", an offline request fails instead of pausing.
  return new QueryClient({
    queryCache: new QueryCache({ onError: dropRefusedData }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        refetchInterval: (query) =>
          hasFailedToRefresh(query) && RECOVERY_INTERVAL_MS,
        staleTime: STALE_TIME_MS,
        // A garbage-collected query would leave the persisted cache too.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        retryDelay: 300,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/**
 * Refetches the matching queries after a change on the server. A fetch that is
 * in progress may predate the change, so another follows it. A burst of changes
 * shares those two fetches.
 */
export async function invalidateAfterChange(queryClient, filters) {
  const options = { cancelRefetch: false };
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: "fetching" });
  await queryClient.invalidateQueries(filters, options);
  await queryClient.invalidateQueries(
    { predicate: (query) => fetchingQueries.includes(query) },
    options
  );
}

/** Rejects if a mounted query gets no response, and so still lacks the write. */
export async function refetchAfterWrite(queryClient, queryKeys) {
  await Promise.all(
    queryKeys.map((queryKey) =>
      invalidateAfterChange(queryClient, { queryKey })
    )
  );
  const networkError = queryKeys
    .flatMap((queryKey) =>
      queryClient.getQueryCache().findAll({ queryKey, type: "active" })
    )
    .map(({ state }) => state.error)
    .find((error) => error?.status === 0);
  if (networkError) throw networkError;
}
