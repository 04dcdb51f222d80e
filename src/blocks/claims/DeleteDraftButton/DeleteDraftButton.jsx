import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, IconButton, showToast } from "#components";
import { useDeleteClaim, useDisclosure } from "#hooks";
import { getErrorMessage } from "#utils";

export function DeleteDraftButton({ claim, onDelete }) {
  const { t } = useTranslation("claims");
  const sheet = useDisclosure();
  const deleteClaim = useDeleteClaim(claim);

  // A queued deletion hides the draft at once, so its screen closes first.
  function deleteDraft() {
    onDelete();
    deleteClaim().then(
      () => showToast(t("deleteDraft.done")),
      (error) => showToast(getErrorMessage(error), "danger")
    );
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t("deleteDraft.action")}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isDestructive
        title={t("deleteDraft.title")}
        description={t("deleteDraft.description")}
        confirmLabel={t("deleteDraft.action")}
        onConfirm={deleteDraft}
        {...sheet.sheetProps}
      />
    </>
  );
}
