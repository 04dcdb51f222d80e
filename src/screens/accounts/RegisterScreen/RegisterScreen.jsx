import { useTranslation } from "react-i18next";

import { ApplicationFields } from "#blocks";
import {
  Card,
  DiscardGuard,
  EmailField,
  FormActions,
  NewPasswordField,
  Screen,
  SectionHeader,
} from "#components";
import { useRegisterMutation, useValidatedForm } from "#hooks";
import { getFocusNextProps, registrationSchema } from "#utils";

const DEFAULT_VALUES = {
  role: "doctor",
  orgId: "",
  gmcNumber: "",
  s12ExpiryDate: "",
  name: "",
  phone: "",
  email: "",
  password: "",
};

export function RegisterScreen() {
  const { t } = useTranslation("accounts");
  const register = useRegisterMutation();
  const form = useValidatedForm({
    schema: registrationSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: register.mutateAsync,
  });

  return (
    <Screen
      width="narrow"
      title={t("register.title")}
      subtitle={t("register.subtitle")}
      footer={<FormActions form={form} label={t("register.submit")} />}
    >
      <ApplicationFields form={form} />
      <SectionHeader title={t("register.credentials")} />
      <Card gap="lg">
        <EmailField
          control={form.control}
          {...getFocusNextProps(form, "password")}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("fields.password")}
          onSubmitEditing={form.submit}
        />
      </Card>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
