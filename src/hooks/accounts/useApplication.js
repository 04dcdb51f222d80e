import { useQuery } from "@tanstack/react-query";

import { getApplication, replaceApplication } from "#services";

import { ACCOUNT_QUERY_KEY, useAccountMutation } from "./useAccountMutation";

export function useApplicationQuery() {
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, "application"],
    queryFn: getApplication,
    gcTime: 0,
  });
}

export const useReplaceApplicationMutation = () =>
  useAccountMutation(replaceApplication);
