import { QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount, error) {
  return error.status >= 500 && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient() {
  // With networkMode "always", an offline request fails instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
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
