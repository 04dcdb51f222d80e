import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  Column,
  CurrentPasswordField,
  EmailField,
  FormActions,
} from "#components";
import { useSession, useSignInMutation, useValidatedForm } from "#hooks";
import { SignInCodeSheet } from "#sheets";
import { getFocusNextProps, signInSchema } from "#utils";

export function SignInForm() {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const { endReason } = useSession();
  const [acceptedCredentials, setAcceptedCredentials] = useState(null);
  const signIn = useSignInMutation();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: submitCredentials,
  });

  async function submitCredentials(credentials) {
    try {
      await signIn.mutateAsync(credentials);
    } catch (error) {
      if (error.code !== "code_required") throw error;
      setAcceptedCredentials(credentials);
    }
  }

  return (
    <Card gap="lg">
      {["expired", "idle"].includes(endReason) && (
        <Banner
          role="status"
          tone="accent"
          icon={Clock}
          message={t(`signIn.endReasons.${endReason}`)}
        />
      )}
      <EmailField
        control={form.control}
        autoComplete="username"
        {...getFocusNextProps(form, "password")}
      />
      <CurrentPasswordField
        control={form.control}
        onSubmitEditing={form.submit}
      />
      <Column gap="sm">
        <FormActions form={form} label={t("signIn.title")} />
        <Button
          isCompact
          variant="text"
          label={t("signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </Column>
      {acceptedCredentials && (
        <SignInCodeSheet
          credentials={acceptedCredentials}
          onClose={() => setAcceptedCredentials(null)}
        />
      )}
    </Card>
  );
}
