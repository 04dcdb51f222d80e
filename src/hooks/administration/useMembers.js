import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  addMember,
  closeAccount,
  createInvitation,
  getMember,
  getMemberTotals,
  listInvitations,
  listMembers,
  reinstateUser,
  rejectUser,
  removeMember,
  resetSecondFactor,
  revokeInvitation,
  suspendUser,
  verifyUser,
} from "#services";
import { pagedQueryOptions } from "#utils";

import { useSignOut } from "../shell";

const memberKeys = {
  all: ["members"],
  list: (filter) => ["members", "list", filter],
  detail: (userId) => ["members", "detail", userId],
  totals: ["members", "totals"],
  invitations: ["members", "invitations"],
};

// An admin is notified of each registration and profile change.
const MEMBER_META = {
  invalidatedBy: ["member:changed", "notification:created"],
};

/** @param {{group?: "pending" | "active" | "inactive", search?: string}} filter */
export function useMembersQuery(filter) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: memberKeys.list(filter),
    queryFn: ({ pageParam }) => listMembers({ ...filter, cursor: pageParam }),
    meta: MEMBER_META,
  });
}

export function useMemberQuery(userId) {
  return useQuery({
    queryKey: memberKeys.detail(userId),
    queryFn: () => getMember(userId),
    meta: MEMBER_META,
  });
}

export function useMemberTotalsQuery() {
  return useQuery({
    queryKey: memberKeys.totals,
    queryFn: getMemberTotals,
    meta: MEMBER_META,
  });
}

export function usePendingMemberCount() {
  return useMemberTotalsQuery().data?.pendingCount ?? 0;
}

export function useInvitationsQuery() {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: memberKeys.invitations,
    queryFn: ({ pageParam }) => listInvitations({ cursor: pageParam }),
    meta: MEMBER_META,
  });
}

/** Refetches after a refusal too, which usually means that another admin acted. */
function useMemberMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: memberKeys.all }),
  });
}

export const useAddMemberMutation = () => useMemberMutation(addMember);
export const useRemoveMemberMutation = () => useMemberMutation(removeMember);
export const useVerifyUserMutation = () => useMemberMutation(verifyUser);
export const useRejectUserMutation = () => useMemberMutation(rejectUser);
export const useSuspendUserMutation = () => useMemberMutation(suspendUser);
export const useReinstateUserMutation = () => useMemberMutation(reinstateUser);
export const useResetSecondFactorMutation = () =>
  useMemberMutation(resetSecondFactor);
export const useCreateInvitationMutation = () =>
  useMemberMutation(createInvitation);
export const useRevokeInvitationMutation = () =>
  useMemberMutation(revokeInvitation);

export function useCloseAccountMutation() {
  const signOut = useSignOut();
  return useMutation({
    mutationFn: closeAccount,
    onSuccess: () => signOut(),
    // The variables hold the password.
    gcTime: 0,
  });
}
