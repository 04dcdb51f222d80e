import { useTranslation } from "react-i18next";

import { ConfirmSheet, showToast } from "#components";
import {
  useReinstateUserMutation,
  useRemoveMemberMutation,
  useResetSecondFactorMutation,
} from "#hooks";
import { formatUserName } from "#utils";

/**
 * @param {object} props
 * @param {"reinstate" | "resetSecondFactor" | "remove"} props.action
 */
export function MemberConfirmSheet({ action, member, onClose, onRemoved }) {
  const { t } = useTranslation("administration", { keyPrefix: action });
  const mutationByAction = {
    reinstate: useReinstateUserMutation(),
    resetSecondFactor: useResetSecondFactorMutation(),
    remove: useRemoveMemberMutation(),
  };
  const wording = {
    context: member.successorOrgName ? "transfer" : member.role,
    name: formatUserName(member),
    successorOrgName: member.successorOrgName,
  };

  async function handleConfirm() {
    await mutationByAction[action].mutateAsync(member.id);
    showToast(t("done", wording));
    if (action === "remove") onRemoved?.();
  }

  return (
    <ConfirmSheet
      title={t("title", wording)}
      description={t("description", wording)}
      confirmLabel={t("confirm")}
      isDestructive={action !== "reinstate"}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
