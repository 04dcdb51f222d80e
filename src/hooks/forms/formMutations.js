import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
  confirmSignerIdentity,
  createCorrectedCopy,
  createForm,
  exportFormPdf,
  shareForm,
  signForm,
  voidForm,
} from "#services";

import { cacheForm, formKeys } from "./formCache";

function useFormMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (form) => cacheForm(queryClient, form),
    // Forms cite and correct each other, and a refusal can mean a stale form.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: formKeys.all });
    },
  });
}

export const useCreateFormMutation = () => useFormMutation(createForm);
export const useShareFormMutation = () => useFormMutation(shareForm);
export const useVoidFormMutation = () => useFormMutation(voidForm);
export const useCreateCorrectedCopyMutation = () =>
  useFormMutation(createCorrectedCopy);

/** Confirms the password, shares the form if it is a draft, and signs it. */
export function useSignFormMutation() {
  const queryClient = useQueryClient();
  return useFormMutation(async ({ form, password, ...signature }) => {
    const { confirmationToken } = await confirmSignerIdentity(
      form.id,
      password
    );
    if (form.status === "draft") {
      // Cached at once, so that a retry of the signature does not share again.
      cacheForm(queryClient, await shareForm(form.id));
    }
    return signForm(form.id, { ...signature, confirmationToken });
  });
}

export function useExportFormMutation() {
  return useMutation({ mutationFn: exportFormPdf });
}
