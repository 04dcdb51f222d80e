import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUnloadWarning } from "#utils";

import { ConfirmSheet } from "../ConfirmSheet";

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function DiscardGuard({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [blockedAction, setBlockedAction] = useState(null);
  const hasUnsavedChanges = isDirty && !isSubmitting && !isSubmitSuccessful;
  useUnloadWarning(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  );

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t("discardPrompt.title")}
      description={t("discardPrompt.description")}
      confirmLabel={t("discardPrompt.confirm")}
      cancelLabel={t("discardPrompt.cancel")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
