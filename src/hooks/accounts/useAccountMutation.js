import { useMutation, useQueryClient } from "@tanstack/react-query";

import { CURRENT_USER_QUERY_KEY } from "../shell";

/** The prefix of every query about the signed-in user's own account. */
export const ACCOUNT_QUERY_KEY = ["account"];

/** A mutation that settles once the user and their account are refetched. */
export function useAccountMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
      ]),
  });
}
