import { useTranslation } from "react-i18next";

import {
  Avatar,
  ConfirmSheet,
  ListCard,
  ListRow,
  PaperFormsNotice,
  showToast,
} from "#components";
import { useShareFormMutation } from "#hooks";
import { formatUserName } from "#utils";

export function ShareFormSheet({ form, onClose }) {
  const { t } = useTranslation("forms");
  const mutation = useShareFormMutation();
  const readers = form.participants.filter(
    ({ userId, canUseForms }) => canUseForms && userId !== form.creatorId
  );
  const isSigner = ({ userId }) =>
    form.signers.some((signer) => signer.userId === userId);

  async function shareForm() {
    await mutation.mutateAsync(form.id);
    showToast(t("share.done"));
  }

  return (
    <ConfirmSheet
      title={t("share.title", { code: form.templateCode })}
      description={t("share.description")}
      confirmLabel={t("share.action")}
      onConfirm={shareForm}
      onClose={onClose}
    >
      {readers.length > 0 && (
        <ListCard>
          {readers.map((reader) => (
            <ListRow
              key={reader.userId}
              leading={<Avatar name={reader.name} />}
              title={formatUserName(reader)}
              subtitle={t(isSigner(reader) ? "share.canSign" : "share.canRead")}
            />
          ))}
        </ListCard>
      )}
      <PaperFormsNotice participants={form.participants} />
    </ConfirmSheet>
  );
}
