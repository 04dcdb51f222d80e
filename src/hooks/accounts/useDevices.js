import { useInfiniteQuery } from "@tanstack/react-query";

import { listDevices, revokeDevice, revokeOtherDevices } from "#services";
import { pagedQueryOptions } from "#utils";

import { ACCOUNT_QUERY_KEY, useAccountMutation } from "./useAccountMutation";

export function useDevicesQuery() {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: [...ACCOUNT_QUERY_KEY, "devices"],
    queryFn: ({ pageParam }) => listDevices({ cursor: pageParam }),
    staleTime: 0,
  });
}

export const useRevokeDeviceMutation = () => useAccountMutation(revokeDevice);

export const useRevokeOtherDevicesMutation = () =>
  useAccountMutation(revokeOtherDevices);
