import { useTranslation } from "react-i18next";

import { ConfirmSheet, showDiaryToast } from "#components";
import { useCancelLeaveMutation } from "#hooks";
import { formatLeaveDates } from "#utils";

export function CancelLeaveSheet({ leave, onClose }) {
  const { t } = useTranslation("diary");
  const mutation = useCancelLeaveMutation();

  async function cancelLeave() {
    showDiaryToast(await mutation.mutateAsync({ leave }), "leave.cancelled");
  }

  return (
    <ConfirmSheet
      title={t("leave.cancelTitle", { dates: formatLeaveDates(leave) })}
      description={t("leave.cancelDescription")}
      confirmLabel={t("leave.cancel")}
      cancelLabel={t("leave.keep")}
      onConfirm={cancelLeave}
      onClose={onClose}
    />
  );
}
