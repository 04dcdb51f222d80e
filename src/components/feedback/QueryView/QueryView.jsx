import { ErrorState } from "../ErrorState";
import { Skeleton } from "../Skeleton";

/** Renders `children(data)`, or the query's loading, offline or error state. */
export function QueryView({ query, skeletonCount, children }) {
  // Cached data outlives a failed refetch, unless access to it has ended.
  if (query.data !== undefined && query.error?.code !== "not_found") {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return (
      <ErrorState
        error={query.error ?? { code: "offline" }}
        onRetry={query.refetch}
      />
    );
  }
  return <Skeleton count={skeletonCount} />;
}
