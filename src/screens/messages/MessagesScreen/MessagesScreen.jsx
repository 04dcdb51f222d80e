import { useTranslation } from "react-i18next";

import { CallRecipientsButton, MessageComposer, MessageList } from "#blocks";
import { QueryView, Screen } from "#components";
import { useConversationQuery } from "#hooks";
import { formatConversationHeader } from "#utils";

/** Direct messages with `userId`, or the thread of `assessmentId`. */
export function MessagesScreen({ route }) {
  const { t } = useTranslation("messages");
  const { userId, assessmentId } = route.params;
  const target = { userId, assessmentId };
  const query = useConversationQuery(target);
  const conversation = query.data;

  return (
    <Screen
      // A draft must not carry over when a link opens another conversation.
      key={userId ?? assessmentId}
      title={t("title")}
      {...(conversation && formatConversationHeader(conversation))}
      actions={
        conversation?.canSend && (
          <CallRecipientsButton recipients={conversation.recipients} />
        )
      }
      isScrollable={false}
      footer={
        conversation && (
          <MessageComposer target={target} canSend={conversation.canSend} />
        )
      }
    >
      <QueryView query={query}>
        {() => <MessageList target={target} />}
      </QueryView>
    </Screen>
  );
}
