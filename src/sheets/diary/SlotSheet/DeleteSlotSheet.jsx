import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, showDiaryToast } from "#components";
import { useDeleteSlotMutation } from "#hooks";

import { ScopeOptions } from "./ScopeOptions";

export function DeleteSlotSheet({ slot, onDeleted, onClose }) {
  const { t } = useTranslation("diary");
  const mutation = useDeleteSlotMutation();
  const [scope, setScope] = useState("this");

  async function deleteSlot() {
    showDiaryToast(await mutation.mutateAsync({ slot, scope }), "slot.deleted");
    onDeleted();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t("deletion.title")}
      description={t("deletion.description")}
      confirmLabel={t("slot.delete", { context: scope })}
      onConfirm={deleteSlot}
      onClose={onClose}
    >
      {Boolean(slot.recurrenceGroupId) && (
        <ScopeOptions value={scope} onChange={setScope} />
      )}
    </ConfirmSheet>
  );
}
