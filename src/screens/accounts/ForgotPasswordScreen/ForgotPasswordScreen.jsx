import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Card,
  EmailField,
  FormActions,
  OutcomeCard,
  Screen,
} from "#components";
import { useRequestResetLinkMutation, useValidatedForm } from "#hooks";
import { resetLinkSchema } from "#utils";

export function ForgotPasswordScreen({ navigation }) {
  const { t } = useTranslation("accounts", { keyPrefix: "forgotPassword" });
  const requestLink = useRequestResetLinkMutation();
  const form = useValidatedForm({
    schema: resetLinkSchema,
    defaultValues: { email: "" },
    onSubmit: requestLink.mutateAsync,
  });

  return (
    <Screen width="narrow" title={t("title")}>
      {requestLink.isSuccess ? (
        <OutcomeCard
          icon={MailCheck}
          title={t("sentTitle")}
          description={t("sentDescription", requestLink.variables)}
        >
          <Button label={t("back")} onPress={() => navigation.popToTop()} />
          <Button
            variant="text"
            label={t("retry")}
            onPress={requestLink.reset}
          />
        </OutcomeCard>
      ) : (
        <Card gap="lg">
          <AppText color="textMuted">{t("description")}</AppText>
          <EmailField
            control={form.control}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <FormActions form={form} label={t("submit")} />
        </Card>
      )}
    </Screen>
  );
}
