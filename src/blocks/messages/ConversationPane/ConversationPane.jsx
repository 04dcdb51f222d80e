import { StyleSheet } from "react-native";

import { AppText, Card, Column, Divider, QueryView, Row } from "#components";
import { useConversationQuery } from "#hooks";
import { formatConversationHeader } from "#utils";

import { CallRecipientsButton } from "../CallRecipientsButton";
import { MessageComposer } from "../MessageComposer";
import { MessageList } from "../MessageList";

/** The open conversation beside the list, in the wide layout. */
export function ConversationPane({ target }) {
  const query = useConversationQuery(target);

  function renderConversation(conversation) {
    const { title, subtitle } = formatConversationHeader(conversation);
    return (
      <Card style={styles.card}>
        <Row>
          <Column gap="none" isFlexible>
            <AppText variant="heading" headingLevel={2}>
              {title}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          </Column>
          {conversation.canSend && (
            <CallRecipientsButton recipients={conversation.recipients} />
          )}
        </Row>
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
