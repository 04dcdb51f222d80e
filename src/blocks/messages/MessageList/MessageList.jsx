import { FlashList } from "@shopify/flash-list";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  EmptyState,
  ErrorState,
  MessageBubble,
  QueryView,
} from "#components";
import { useCurrentUser, useMessagesQuery, useReadMarker } from "#hooks";
import { spacing } from "#styles";
import { countCalendarDays, formatDay, getPageItems } from "#utils";

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
};

/** A conversation's messages, oldest at the top. Scrolling up loads older ones. */
export function MessageList({ target }) {
  const { t } = useTranslation("messages");
  const { id: currentUserId } = useCurrentUser();
  const query = useMessagesQuery(target);
  // FlashList scrolls to the end whenever it receives a new array.
  const messages = useMemo(
    () => getPageItems(query.data).reverse(),
    [query.data]
  );
  const lastMessage = messages.at(-1);
  const sentMessageId =
    lastMessage?.senderId === currentUserId && lastMessage.id;
  const listRef = useRef(null);
  useReadMarker(target, lastMessage?.sequence);

  // An incoming message scrolls the list only if it is already near the end.
  useEffect(() => {
    if (sentMessageId) listRef.current?.scrollToEnd({ animated: false });
  }, [sentMessageId]);

  function fetchOlderMessages() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderMessage({ item: message, index }) {
    const isFirstOfDay =
      index === 0 ||
      countCalendarDays(messages[index - 1].createdAt, message.createdAt) > 0;
    return (
      <Column style={styles.item}>
        {isFirstOfDay && (
          <AppText
            variant="badge"
            color="textMuted"
            align="center"
            style={styles.day}
          >
            {formatDay(message.createdAt)}
          </AppText>
        )}
        <MessageBubble
          message={message}
          isOwn={message.senderId === currentUserId}
        />
      </Column>
    );
  }

  const emptyState = (
    <EmptyState
      icon={MessageSquare}
      title={t("list.emptyTitle")}
      description={t(
        target.userId ? "direct.emptyDescription" : "thread.emptyDescription"
      )}
    />
  );
  const list = (
    <FlashList
      ref={listRef}
      role="log"
      aria-label={t("title")}
      tabIndex={0}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      ListHeaderComponent={
        query.isFetchNextPageError ? (
          <ErrorState error={query.error} onRetry={fetchOlderMessages} />
        ) : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={fetchOlderMessages}
    />
  );

  return (
    <Column isFlexible>
      <QueryView query={query}>
        {() => (messages.length > 0 ? list : emptyState)}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm },
});
