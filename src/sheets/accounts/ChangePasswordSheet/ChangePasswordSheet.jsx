import { useTranslation } from "react-i18next";

import {
  CurrentPasswordField,
  FormActions,
  NewPasswordField,
  Sheet,
  showToast,
} from "#components";
import { useChangePasswordMutation, useValidatedForm } from "#hooks";
import { getFocusNextProps, passwordChangeSchema } from "#utils";

export function ChangePasswordSheet({ onClose }) {
  const { t } = useTranslation("accounts");
  const changePassword = useChangePasswordMutation();
  const form = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { password: "", newPassword: "" },
    onSubmit: async (values) => {
      await changePassword.mutateAsync(values);
      onClose();
      showToast(t("resetPassword.doneTitle"));
    },
  });

  return (
    <Sheet
      title={t("changePassword.title")}
      description={t("changePassword.description")}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<FormActions form={form} label={t("resetPassword.submit")} />}
    >
      <CurrentPasswordField
        control={form.control}
        label={t("fields.currentPassword")}
        {...getFocusNextProps(form, "newPassword")}
      />
      <NewPasswordField control={form.control} onSubmitEditing={form.submit} />
    </Sheet>
  );
}
