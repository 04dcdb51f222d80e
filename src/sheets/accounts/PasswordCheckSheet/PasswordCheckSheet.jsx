import { CurrentPasswordField, ValidatedFormSheet } from "#components";
import { useValidatedForm } from "#hooks";
import { passwordCheckSchema } from "#utils";

/** Asks for the password, and closes when `onConfirm({password})` resolves. */
export function PasswordCheckSheet({ onConfirm, onClose, ...sheetProps }) {
  const form = useValidatedForm({
    schema: passwordCheckSchema,
    defaultValues: { password: "" },
    onSubmit: async (values) => {
      await onConfirm(values);
      onClose();
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      hasUnsavedChanges={false}
      onClose={onClose}
      {...sheetProps}
    >
      <CurrentPasswordField
        autoFocus
        control={form.control}
        onSubmitEditing={form.submit}
      />
    </ValidatedFormSheet>
  );
}
