import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import {
  AuthenticatorCodeField,
  Button,
  Card,
  FormActions,
  QrCode,
  SecretText,
  showToast,
  TaskHeading,
} from "#components";
import { useEnableSecondFactorMutation, useValidatedForm } from "#hooks";
import { useIsWideLayout } from "#styles";
import { authenticatorCodeSchema } from "#utils";

/** Splits `secret` into lines of four groups of four characters. */
function formatSecretLines(secret) {
  return secret
    .match(/.{1,16}/g)
    .map((line) => line.match(/.{1,4}/g).join(" "));
}

export function AuthenticatorStep({ setup }) {
  const { t } = useTranslation("accounts", { keyPrefix: "secondFactor" });
  const isWideLayout = useIsWideLayout();
  const enableSecondFactor = useEnableSecondFactorMutation();
  const form = useValidatedForm({
    schema: authenticatorCodeSchema,
    defaultValues: { code: "" },
    onSubmit: async (values) => {
      await enableSecondFactor.mutateAsync(values);
      showToast(t("enabledTitle"));
    },
  });

  function openAuthenticator() {
    Linking.openURL(setup.provisioningUri).catch(() =>
      showToast(t("authenticator.notInstalled"), "warning")
    );
  }

  return (
    <>
      <Card>
        <TaskHeading
          title={t("authenticator.title")}
          description={t("authenticator.description")}
        />
        <QrCode
          value={setup.provisioningUri}
          label={t("authenticator.qrCode")}
        />
        <SecretText
          lines={formatSecretLines(setup.secret)}
          copyLabel={t("authenticator.copy")}
        />
        {!isWideLayout && (
          <Button
            variant="tonal"
            icon={ExternalLink}
            label={t("authenticator.open")}
            onPress={openAuthenticator}
          />
        )}
      </Card>
      <Card gap="lg">
        <AuthenticatorCodeField
          control={form.control}
          onSubmitEditing={form.submit}
        />
        <FormActions form={form} label={t("authenticator.submit")} />
      </Card>
    </>
  );
}
