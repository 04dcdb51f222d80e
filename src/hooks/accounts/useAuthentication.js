import { useMutation, useQuery } from "@tanstack/react-query";

import {
  acceptInvitation,
  previewInvitation,
  registerUser,
  signInUser,
} from "#services";

import { useStartSession } from "../shell";

function useSessionMutation(requestTokens) {
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (body) => startSession(await requestTokens(body)),
  });
}

export const useSignInMutation = () => useSessionMutation(signInUser);

export const useRegisterMutation = () => useSessionMutation(registerUser);

export const useAcceptInvitationMutation = () =>
  useSessionMutation(acceptInvitation);

export function useInvitationPreviewQuery(token) {
  return useQuery({
    queryKey: ["invitationPreview", token],
    queryFn: () => previewInvitation(token),
    enabled: Boolean(token),
    gcTime: 0,
  });
}
