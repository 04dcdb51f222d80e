import { useTranslation } from "react-i18next";

import { Button } from "../../buttons";
import { ErrorBanner } from "../../feedback";
import { Sheet } from "../../overlays";

/** A Sheet that submits `form`, the result of useValidatedForm. */
export function AssessmentFormSheet({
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
        <>
          <ErrorBanner error={form.submitError} />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={submitLabel ?? t("actions.save")}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
