import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { Avatar, Badge, ListCard, ListRow } from "#components";
import { useCurrentUser } from "#hooks";
import { formatDayAndTime, formatUserName } from "#utils";

function getUnsignedKey(form, signer) {
  if (form.status === "void") return "signers.didNotSign";
  if (!signer.isParticipant) return "signers.hasLeft";
  return signer.canUseForms ? "signers.notSigned" : "signers.needsPaper";
}

/** The required signers, and when each signed. */
export function FormSigners({ form }) {
  const { t } = useTranslation("forms");
  const user = useCurrentUser();

  function renderSigner(signer) {
    const signature = form.signatures.find(
      ({ userId }) => userId === signer.userId
    );
    return (
      <ListRow
        key={signer.userId}
        leading={<Avatar name={signer.name} tone={signature && "success"} />}
        title={
          signer.userId === user.id ? t("signers.you") : formatUserName(signer)
        }
        subtitle={
          signature
            ? formatDayAndTime(signature.signedAt)
            : t(getUnsignedKey(form, signer))
        }
        trailing={
          signature && (
            <Badge tone="success" icon={Check} label={t("statuses.signed")} />
          )
        }
      />
    );
  }

  return <ListCard>{form.signers.map(renderSigner)}</ListCard>;
}
