import { useTranslation } from "react-i18next";

import { LinkOutcome } from "#blocks";
import { Card, FormActions, NewPasswordField, Screen } from "#components";
import { useResetPasswordMutation, useValidatedForm } from "#hooks";
import { getLinkState, passwordResetSchema } from "#utils";

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation("accounts", { keyPrefix: "resetPassword" });
  const token = route.params?.token;
  const resetPassword = useResetPasswordMutation();
  const linkState = getLinkState(token, resetPassword);
  const form = useValidatedForm({
    schema: passwordResetSchema,
    defaultValues: { newPassword: "" },
    onSubmit: (values) => resetPassword.mutateAsync({ ...values, token }),
  });

  return (
    <Screen width="narrow" title={t("title")}>
      {linkState === "unused" ? (
        <Card gap="lg">
          <NewPasswordField
            control={form.control}
            onSubmitEditing={form.submit}
          />
          <FormActions form={form} label={t("submit")} />
        </Card>
      ) : (
        <LinkOutcome keyPrefix="resetPassword" linkState={linkState} />
      )}
    </Screen>
  );
}
