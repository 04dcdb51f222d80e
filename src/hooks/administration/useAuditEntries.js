import { useInfiniteQuery } from "@tanstack/react-query";

import { listAuditEntries } from "#services";
import { pagedQueryOptions } from "#utils";

export function useAuditEntriesQuery(params) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: ["auditEntries", params],
    queryFn: ({ pageParam }) =>
      listAuditEntries({ ...params, cursor: pageParam }),
    // Every action adds an entry, so a cached list is always outdated.
    staleTime: 0,
    gcTime: 0,
  });
}
