import { StyleSheet } from "react-native";

import { AppText, Card, Column, Divider, QueryView } from "#components";
import { useConversationQuery } from "#hooks";
import { formatConversationHeader } from "#utils";

import { MessageComposer } from "../MessageComposer";
import { MessageList } from "../MessageList";

/** The open conversation beside the list, in the wide layout. */
export function ConversationPane({ target }) {
  const query = useConversationQuery(target);

  function renderConversation(conversation) {
    const { title, subtitle } = formatConversationHeader(conversation);
    return (
      <Card style={styles.card}>
        <Column gap="none">
          <AppText variant="heading" headingLevel={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        </Column>
        <Divider />
        <MessageList target={target} />
        <MessageComposer target={target} canSend={conversation.canSend} />
      </Card>
    );
  }

  return <QueryView query={query}>{renderConversation}</QueryView>;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
