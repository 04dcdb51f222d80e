import { useTranslation } from "react-i18next";

import {
  CurrentPasswordField,
  EmailField,
  showToast,
  ValidatedFormSheet,
} from "#components";
import {
  useChangeEmailMutation,
  useCurrentUser,
  useValidatedForm,
} from "#hooks";
import { emailChangeSchema, getFocusNextProps } from "#utils";

export function ChangeEmailSheet({ onClose }) {
  const { t } = useTranslation("accounts");
  const user = useCurrentUser();
  const changeEmail = useChangeEmailMutation();
  const form = useValidatedForm({
    schema: emailChangeSchema,
    defaultValues: { email: user.pendingEmail ?? "", password: "" },
    onSubmit: async ({ email, password }) => {
      await changeEmail.mutateAsync({ email, password });
      onClose();
      const outcome = email === user.email ? "unchanged" : "sent";
      showToast(t(`changeEmail.${outcome}`, { email }));
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t("changeEmail.title")}
      description={t("changeEmail.description", { email: user.email })}
      submitLabel={t("forgotPassword.submit")}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        label={t("fields.newEmail")}
        {...getFocusNextProps(form, "password")}
      />
      <CurrentPasswordField
        control={form.control}
        onSubmitEditing={form.submit}
      />
    </ValidatedFormSheet>
  );
}
