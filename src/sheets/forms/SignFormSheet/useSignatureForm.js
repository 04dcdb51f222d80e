import { useTranslation } from "react-i18next";

import { showToast } from "#components";
import { useSignFormMutation, useValidatedForm } from "#hooks";
import { playSuccessHaptic, signatureSchema } from "#utils";

const DEFAULT_VALUES = {
  isTyped: false,
  strokes: [],
  typedName: "",
  isDeclarationAccepted: false,
  password: "",
};

/** Collects a signature for `printedForm`, the version of `form` that was read. */
export function useSignatureForm(form, printedForm) {
  const { t } = useTranslation("forms");
  const mutation = useSignFormMutation();

  async function signForm({ isTyped, ...signature }) {
    const { version, contentHash } = printedForm;
    await mutation.mutateAsync({ form, version, contentHash, ...signature });
    playSuccessHaptic();
    showToast(t("sign.done", { code: form.templateCode }));
  }

  return useValidatedForm({
    schema: signatureSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: signForm,
  });
}
