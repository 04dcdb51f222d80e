import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  CheckboxField,
  Column,
  ErrorBanner,
  PaperFormsNotice,
  PasswordField,
  Sheet,
  showToast,
  SignaturePad,
  TextField,
  useFieldProps,
} from "#components";
import {
  useFormTemplatesQuery,
  useSignFormMutation,
  useValidatedForm,
} from "#hooks";
import { playSuccessHaptic, signatureSchema } from "#utils";

const DEFAULT_VALUES = {
  isTyped: false,
  strokes: [],
  typedName: "",
  isDeclarationAccepted: false,
  password: "",
};

function getDescriptionKey({ status, signers, signatures }) {
  if (status === "draft") return "sign.sharesAndCompletes";
  if (signers.length === 1) return "sign.completes";
  return signatures.length > 0 ? "sign.isLast" : "sign.isFirst";
}

function SignaturePadField({ control }) {
  const { value, onChange, error } = useFieldProps({
    control,
    name: "strokes",
  });
  return <SignaturePad value={value} onChange={onChange} error={error} />;
}

/** Signs `printedForm`, the version of `form` that the signer has read. */
export function SignFormSheet({ form, printedForm, onClose }) {
  const { t } = useTranslation("forms");
  const mutation = useSignFormMutation();
  const { declarations } = useFormTemplatesQuery().data.find(
    ({ code }) => code === form.templateCode
  );

  async function signForm({ isTyped, ...signature }) {
    const { version, contentHash } = printedForm;
    await mutation.mutateAsync({ form, version, contentHash, ...signature });
    playSuccessHaptic();
    showToast(t("sign.done", { code: form.templateCode }));
    onClose();
  }

  const { control, setValue, formState, submit, isSubmitting, submitError } =
    useValidatedForm({
      schema: signatureSchema,
      defaultValues: DEFAULT_VALUES,
      onSubmit: signForm,
    });
  const isTyped = useWatch({ control, name: "isTyped" });

  return (
    <Sheet
      title={t("sign.title", { code: form.templateCode })}
      description={t(getDescriptionKey(form))}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button
            label={t("sign.action")}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {form.status === "draft" && (
        <PaperFormsNotice participants={form.participants} />
      )}
      <Column gap="none">
        {isTyped ? (
          <TextField
            control={control}
            name="typedName"
            label={t("sign.typedName")}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
          />
        ) : (
          <SignaturePadField control={control} />
        )}
        <Button
          isCompact
          variant="text"
          label={t(isTyped ? "sign.drawInstead" : "sign.typeInstead")}
          onPress={() => setValue("isTyped", !isTyped)}
        />
        <CheckboxField
          control={control}
          name="isDeclarationAccepted"
          label={t("sign.declaration")}
          description={declarations.join(" ")}
        />
      </Column>
      <PasswordField
        control={control}
        name="password"
        label={t("sign.password")}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
