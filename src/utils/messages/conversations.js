import { i18n } from "#locales";

import { formatServiceUserLabel } from "../assessments";
import { formatUserName } from "../people";

/** Returns the `title` and `subtitle` above an open conversation. */
export function formatConversationHeader({ assessment, recipients }) {
  if (!assessment) {
    const [peer] = recipients;
    return {
      title: formatUserName(peer),
      subtitle: i18n.t(`roles.${peer.role}`),
    };
  }
  return {
    title: formatServiceUserLabel(assessment),
    subtitle:
      recipients.map(formatUserName).join(", ") ||
      i18n.t("messages:thread.noRecipients"),
  };
}

/** Returns the route params that identify a conversation of the list. */
export function getConversationTarget({ peer, assessment }) {
  return peer ? { userId: peer.id } : { assessmentId: assessment.id };
}
