import { useMutation } from "@tanstack/react-query";

import {
  changePassword,
  confirmEmail,
  requestEmailChange,
  requestResetLink,
  resendConfirmationLink,
  resetPassword,
} from "#services";

import { useAccountMutation } from "./useAccountMutation";

export const useRequestResetLinkMutation = () =>
  useMutation({ mutationFn: requestResetLink });

export const useResetPasswordMutation = () =>
  useMutation({ mutationFn: resetPassword });

export const useResendConfirmationMutation = () =>
  useMutation({ mutationFn: resendConfirmationLink });

export const useChangePasswordMutation = () =>
  useAccountMutation(changePassword);

export const useChangeEmailMutation = () =>
  useAccountMutation(requestEmailChange);

export const useConfirmEmailMutation = () => useAccountMutation(confirmEmail);
