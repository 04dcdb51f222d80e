import { useMutation, useQuery } from "@tanstack/react-query";

import {
  disableSecondFactor,
  enableSecondFactor,
  getSecondFactorStatus,
  regenerateRecoveryCodes,
  startSecondFactorSetup,
} from "#services";

import { ACCOUNT_QUERY_KEY, useAccountMutation } from "./useAccountMutation";

export function useSecondFactorStatusQuery() {
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, "secondFactor"],
    queryFn: getSecondFactorStatus,
  });
}

export const useStartSecondFactorSetupMutation = () =>
  useMutation({ mutationFn: startSecondFactorSetup });

export const useEnableSecondFactorMutation = () =>
  useAccountMutation(enableSecondFactor);

export const useDisableSecondFactorMutation = () =>
  useAccountMutation(disableSecondFactor);

export const useRegenerateRecoveryCodesMutation = () =>
  useAccountMutation(regenerateRecoveryCodes);
