import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";

import { Badge, ListRow } from "#components";
import { useConversationQuery } from "#hooks";

/** Opens an assessment's thread. Only its participants can load it. */
export function AssessmentMessagesRow({ assessmentId }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { messageCount, unreadCount } =
    useConversationQuery({ assessmentId }).data ?? {};

  return (
    <ListRow
      icon={MessageSquare}
      title={t("title")}
      value={messageCount === 0 && t("noneYet")}
      trailing={
        unreadCount > 0 && (
          <Badge tone="primary" label={t("newCount", { count: unreadCount })} />
        )
      }
      onPress={() =>
        navigation.navigate("AssessmentMessages", { assessmentId })
      }
    />
  );
}
