import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
  approveClaims,
  markClaimsPaid,
  rejectClaim,
  startClaimReview,
  submitClaim,
} from "#services";

import { claimKeys } from "./useClaims";

export function useRefetchClaims() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: claimKeys.all });
}

/** Also refetches after a refusal, which usually means that the claim changed. */
function useTransitionMutation(mutationFn) {
  const refetchClaims = useRefetchClaims();
  return useMutation({
    mutationFn,
    onSuccess: refetchClaims,
    onError: (error) => !error.isTransient && refetchClaims(),
  });
}

export function useSubmitClaimMutation() {
  return useTransitionMutation(submitClaim);
}

export function useStartClaimReviewMutation() {
  return useTransitionMutation(startClaimReview);
}

export function useRejectClaimMutation() {
  return useTransitionMutation(rejectClaim);
}

export function useApproveClaimsMutation() {
  return useTransitionMutation(approveClaims);
}

export function useMarkClaimsPaidMutation() {
  return useTransitionMutation(markClaimsPaid);
}
