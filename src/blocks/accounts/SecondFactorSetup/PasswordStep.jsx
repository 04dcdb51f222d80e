import { useTranslation } from "react-i18next";

import {
  Card,
  CurrentPasswordField,
  FormActions,
  TaskHeading,
} from "#components";
import { useStartSecondFactorSetupMutation, useValidatedForm } from "#hooks";
import { passwordCheckSchema } from "#utils";

export function PasswordStep({ onStarted }) {
  const { t } = useTranslation("accounts");
  const startSetup = useStartSecondFactorSetupMutation();
  const form = useValidatedForm({
    schema: passwordCheckSchema,
    defaultValues: { password: "" },
    onSubmit: async (values) => onStarted(await startSetup.mutateAsync(values)),
  });

  return (
    <Card gap="lg">
      <TaskHeading
        title={t("secondFactor.password.title")}
        description={t("secondFactor.password.description")}
      />
      <CurrentPasswordField
        control={form.control}
        onSubmitEditing={form.submit}
      />
      <FormActions form={form} label={t("continue")} />
    </Card>
  );
}
