import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components";
import { useUnreadMessageCountQuery } from "#hooks";

/** A header button with the unread count, for doctors and AMHPs. */
export function ConversationsButton() {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { data: count = 0 } = useUnreadMessageCountQuery();

  return (
    <IconButton
      icon={MessageSquare}
      label={t("button", { count })}
      count={count}
      onPress={() => navigation.navigate("Conversations")}
    />
  );
}
