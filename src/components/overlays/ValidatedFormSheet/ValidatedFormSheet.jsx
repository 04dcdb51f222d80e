import { useTranslation } from "react-i18next";

import { FormActions } from "../../buttons/FormActions";
import { Sheet } from "../Sheet";

/** A Sheet that submits `form`, the result of useValidatedForm. */
export function ValidatedFormSheet({
  form,
  submitLabel,
  isDestructive,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <FormActions
          form={form}
          variant={isDestructive ? "danger" : "primary"}
          label={submitLabel ?? t("actions.save")}
        />
      }
      {...sheetProps}
    />
  );
}
