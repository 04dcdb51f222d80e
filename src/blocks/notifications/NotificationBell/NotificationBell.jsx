import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components";
import { useUnreadNotificationCount } from "#hooks";

/** Shows the unread count and opens the Notifications screen. */
export function NotificationBell() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={t("bellLabel", { count })}
      count={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
