import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useTranslation } from "react-i18next";

import { AlertPermissionNotice } from "#blocks";
import {
  EmptyState,
  IconButton,
  NotificationCard,
  PagedList,
  Screen,
  showToast,
} from "#components";
import {
  useMarkAllNotificationsReadMutation,
  useNotificationsQuery,
  useNow,
  useOpenNotification,
  useUnreadNotificationCount,
} from "#hooks";
import { getErrorMessage, MINUTE_MS } from "#utils";

export function NotificationsScreen() {
  const { t } = useTranslation("notifications");
  const now = useNow(MINUTE_MS);
  const query = useNotificationsQuery();
  const count = useUnreadNotificationCount();
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllNotificationsReadMutation();

  const handleMarkAllRead = () =>
    markAllRead.mutate(undefined, {
      onError: (error) => showToast(getErrorMessage(error), "danger"),
    });

  return (
    <Screen
      title={t("title")}
      subtitle={count > 0 && t("unreadCount", { count })}
      actions={
        count > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t("markAllRead")}
            isLoading={markAllRead.isPending}
            onPress={handleMarkAllRead}
          />
        )
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={<AlertPermissionNotice />}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t("emptyTitle")}
            description={t("emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
