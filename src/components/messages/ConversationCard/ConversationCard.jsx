import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  countCalendarDays,
  formatDay,
  formatServiceUserLabel,
  formatTime,
  formatUserName,
} from "#utils";

import { Card } from "../../cards/Card";
import { Avatar } from "../../icons/Avatar";
import { IconCircle } from "../../icons/IconCircle";
import { Badge } from "../../labels/Badge";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** A conversation in the list, with its last message and unread count. */
export function ConversationCard({
  conversation,
  currentUserId,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation("messages");
  const { peer, assessment, unreadCount, lastMessage } = conversation;
  const { senderId, senderName, senderRole, text, createdAt } = lastMessage;
  const isOwn = senderId === currentUserId;
  const sender = isOwn
    ? t("you")
    : formatUserName({ name: senderName, role: senderRole });
  const formatSentAt =
    countCalendarDays(createdAt) === 0 ? formatTime : formatDay;

  return (
    <Card outline={isSelected && "primary"} onPress={onPress}>
      <Row gap="md">
        {peer ? (
          <Avatar name={peer.name} />
        ) : (
          <IconCircle icon={Users} tone="accent" />
        )}
        <Column gap="none" isFlexible>
          <Row>
            <AppText
              variant="subheading"
              numberOfLines={1}
              style={styles.flexible}
            >
              {peer ? formatUserName(peer) : formatServiceUserLabel(assessment)}
            </AppText>
            <AppText variant="caption" color="textMuted" isTabular>
              {formatSentAt(createdAt)}
            </AppText>
          </Row>
          <Row>
            <AppText
              variant="secondary"
              color={unreadCount > 0 ? "text" : "textMuted"}
              numberOfLines={2}
              style={styles.flexible}
            >
              {peer && !isOwn ? text : t("preview", { sender, text })}
            </AppText>
            {unreadCount > 0 && (
              <Badge
                tone="primary"
                label={t("newCount", { count: unreadCount })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
