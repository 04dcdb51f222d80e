import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";

import { Button, ConversationCard, EmptyState, PagedList } from "#components";
import { useConversationsQuery, useCurrentUser } from "#hooks";

const NEXT_ROUTE_BY_ROLE = { amhp: "Search", doctor: "Requests" };

export function ConversationList({ selectedId, onSelect }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { id: currentUserId, role } = useCurrentUser();
  const query = useConversationsQuery();

  return (
    <PagedList
      query={query}
      renderItem={(conversation) => (
        <ConversationCard
          conversation={conversation}
          currentUserId={currentUserId}
          isSelected={conversation.id === selectedId}
          onPress={() => onSelect(conversation)}
        />
      )}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t("list.emptyTitle")}
          description={t("list.emptyDescription", { context: role })}
        >
          <Button
            label={t("list.emptyAction", { context: role })}
            onPress={() => navigation.navigate(NEXT_ROUTE_BY_ROLE[role])}
          />
        </EmptyState>
      }
    />
  );
}
