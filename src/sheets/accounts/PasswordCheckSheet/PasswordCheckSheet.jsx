import { CurrentPasswordField, FormActions, Sheet } from "#components";
import { useValidatedForm } from "#hooks";
import { passwordCheckSchema } from "#utils";

/** Asks for the password, and closes when `onConfirm({password})` resolves. */
export function PasswordCheckSheet({
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const form = useValidatedForm({
    schema: passwordCheckSchema,
    defaultValues: { password: "" },
    onSubmit: async (values) => {
      await onConfirm(values);
      onClose();
    },
  });

  return (
    <Sheet
      onClose={onClose}
      footer={
        <FormActions
          form={form}
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
        />
      }
      {...sheetProps}
    >
      <CurrentPasswordField
        autoFocus
        control={form.control}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
