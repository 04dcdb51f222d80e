import { useTranslation } from "react-i18next";

import { CheckboxField, TextField, ValidatedFormSheet } from "#components";
import { useExtendHoldingPowerMutation, useValidatedForm } from "#hooks";
import { holdingExtensionSchema } from "#utils";

export function HoldingExtensionSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const extendMutation = useExtendHoldingPowerMutation();
  const form = useValidatedForm({
    schema: holdingExtensionSchema,
    defaultValues: {
      hours: String(assessment.holdingExtensionHours ?? ""),
      isGroundConfirmed: false,
    },
    onSubmit: async (values) => {
      await extendMutation.mutateAsync({
        ...values,
        assessmentId: assessment.id,
      });
      onClose();
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t("extension.title")}
      description={t("extension.description")}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hours"
        label={t("extension.hours")}
        hint={t("extension.hoursHint")}
        inputMode="numeric"
      />
      <CheckboxField
        control={form.control}
        name="isGroundConfirmed"
        label={t("extension.ground")}
      />
    </ValidatedFormSheet>
  );
}
