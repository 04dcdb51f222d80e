import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { ErrorBanner } from "../../feedback/ErrorBanner";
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
