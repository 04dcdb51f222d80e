import MessageSquare from "lucide-react-native/icons/message-square";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConversationList, ConversationPane } from "#blocks";
import { EmptyState, Screen, SplitView } from "#components";
import { useConversationsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { getConversationTarget, getPageItems } from "#utils";

const LIST_WIDTH = 380;

export function ConversationsScreen({ navigation }) {
  const { t } = useTranslation("messages");
  const hasConversations =
    getPageItems(useConversationsQuery().data).length > 0;
  const isSplit = useIsWideLayout() && hasConversations;
  const [selected, setSelected] = useState(null);

  function openConversation(conversation) {
    navigation.navigate(
      conversation.peer ? "DirectMessages" : "AssessmentMessages",
      getConversationTarget(conversation)
    );
  }

  return (
    <Screen title={t("title")} width="wide" isScrollable={false}>
      {isSplit ? (
        <SplitView
          listWidth={LIST_WIDTH}
          list={
            <ConversationList
              selectedId={selected?.id}
              onSelect={setSelected}
            />
          }
          detail={
            selected ? (
              <ConversationPane
                key={selected.id}
                target={getConversationTarget(selected)}
              />
            ) : (
              <EmptyState icon={MessageSquare} title={t("list.noSelection")} />
            )
          }
        />
      ) : (
        <ConversationList onSelect={openConversation} />
      )}
    </Screen>
  );
}
