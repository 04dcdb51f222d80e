import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, Row, showToast } from "#components";
import {
  useCreateInvitationMutation,
  useDisclosure,
  useRevokeInvitationMutation,
} from "#hooks";
import { getErrorMessage } from "#utils";

export function InvitationButtons({ invitation: { id, email } }) {
  const { t } = useTranslation("administration", { keyPrefix: "invitations" });
  const createMutation = useCreateInvitationMutation();
  const revokeMutation = useRevokeInvitationMutation();
  const revokeSheet = useDisclosure();

  async function resendInvitation() {
    try {
      await createMutation.mutateAsync({ email });
      showToast(t("resent"));
    } catch (error) {
      showToast(getErrorMessage(error), "danger");
    }
  }

  return (
    <Row>
      <Button
        isCompact
        isFlexible
        variant="dangerOutline"
        label={t("revoke")}
        onPress={revokeSheet.open}
      />
      <Button
        isCompact
        isFlexible
        variant="tonal"
        label={t("resend")}
        isLoading={createMutation.isPending}
        onPress={resendInvitation}
      />
      {revokeSheet.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t("revokeTitle")}
          description={t("revokeDescription", { email })}
          confirmLabel={t("revokeConfirm")}
          onConfirm={() => revokeMutation.mutateAsync(id)}
          onClose={revokeSheet.close}
        />
      )}
    </Row>
  );
}
