import { i18n } from "#locales";

import { formatUserName } from "../people";

/** Returns the `title` and `subtitle` above an open conversation. */
export function formatConversationHeader({ assessmentReference, recipients }) {
  if (!assessmentReference) {
    const [peer] = recipients;
    return {
      title: formatUserName(peer),
      subtitle: i18n.t(`roles.${peer.role}`),
    };
  }
  return {
    title: i18n.t("messages:thread.title", { reference: assessmentReference }),
    subtitle:
      recipients.map(formatUserName).join(", ") ||
      i18n.t("messages:thread.noRecipients"),
  };
}

/** Returns the route params that identify a conversation of the list. */
export function getConversationTarget({ peer, assessmentId }) {
  return peer ? { userId: peer.id } : { assessmentId };
}
