import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { ExitLinkButton } from "#blocks";
import {
  AccountFormActions,
  Card,
  InvalidLinkCard,
  NewPasswordField,
  OutcomeCard,
  Screen,
} from "#components";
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
      {linkState === "unused" && (
        <Card gap="lg">
          <NewPasswordField
            control={form.control}
            onSubmitEditing={form.submit}
          />
          <AccountFormActions form={form} label={t("submit")} />
        </Card>
      )}
      {linkState === "accepted" && (
        <OutcomeCard
          icon={CircleCheck}
          tone="success"
          title={t("doneTitle")}
          description={t("doneDescription")}
        >
          <ExitLinkButton />
        </OutcomeCard>
      )}
      {linkState === "invalid" && (
        <InvalidLinkCard description={t("invalidLink")}>
          <ExitLinkButton />
        </InvalidLinkCard>
      )}
    </Screen>
  );
}
