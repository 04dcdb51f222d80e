import { useTranslation } from "react-i18next";

import {
  CurrentPasswordField,
  NewPasswordField,
  showToast,
  ValidatedFormSheet,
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
    <ValidatedFormSheet
      form={form}
      title={t("changePassword.title")}
      description={t("changePassword.description")}
      submitLabel={t("resetPassword.submit")}
      onClose={onClose}
    >
      <CurrentPasswordField
        control={form.control}
        label={t("fields.currentPassword")}
        {...getFocusNextProps(form, "newPassword")}
      />
      <NewPasswordField control={form.control} onSubmitEditing={form.submit} />
    </ValidatedFormSheet>
  );
}
