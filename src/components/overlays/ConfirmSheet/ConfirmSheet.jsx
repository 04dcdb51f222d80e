import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../buttons/Button";
import { ErrorBanner } from "../../feedback/ErrorBanner";
import { Sheet } from "../Sheet";

/**
 * Confirms a destructive or final action. It closes when `onConfirm` resolves,
 * and shows the error if it rejects.
 */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  return (
    <Sheet
      onClose={onClose}
      footer={
        <ConfirmActions
          {...{ confirmLabel, cancelLabel, isDestructive, onConfirm, onClose }}
        />
      }
      {...sheetProps}
    />
  );
}

function ConfirmActions({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const [{ isPending, error }, setAttempt] = useState({ isPending: false });

  async function handleConfirm() {
    setAttempt({ isPending: true });
    try {
      await onConfirm();
      onClose();
    } catch (confirmError) {
      setAttempt({ isPending: false, error: confirmError });
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isPending}
        onPress={handleConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t("actions.cancel")}
        onPress={() => onClose()}
      />
    </>
  );
}
