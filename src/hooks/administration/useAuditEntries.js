import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";

import { exportAuditEntries, listAuditEntries } from "#services";
import { pagedQueryOptions } from "#utils";

/** Refetches whenever its screen gains focus, because every action adds an entry. */
export function useAuditEntriesQuery(params) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: ["auditEntries", params],
    queryFn: ({ pageParam }) =>
      listAuditEntries({ ...params, cursor: pageParam }),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useExportAuditEntriesMutation(options) {
  return useMutation({ mutationFn: exportAuditEntries, ...options });
}
