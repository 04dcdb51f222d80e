import MessageSquare from "lucide-react-native/icons/message-square";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConversationList, ConversationPane } from "#blocks";
import { ListDetailView, Screen } from "#components";
import { useConversationsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { getConversationTarget, getPageItems } from "#utils";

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
      <ListDetailView
        isSplit={isSplit}
        list={
          <ConversationList
            selectedId={isSplit && selected?.id}
            onSelect={isSplit ? setSelected : openConversation}
          />
        }
        emptyIcon={MessageSquare}
        emptyTitle={t("list.noSelection")}
      >
        {selected && (
          <ConversationPane
            key={selected.id}
            target={getConversationTarget(selected)}
          />
        )}
      </ListDetailView>
    </Screen>
  );
}
