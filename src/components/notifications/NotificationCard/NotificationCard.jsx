import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import Inbox from "lucide-react-native/icons/inbox";
import MessageSquare from "lucide-react-native/icons/message-square";
import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";

import { formatAge, getNotificationText } from "#utils";

import { Card } from "../../cards/Card";
import { IconCircle } from "../../icons/IconCircle";
import { Badge } from "../../labels/Badge";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

const ICON_BY_PATH_SEGMENT = {
  assessments: ClipboardList,
  claim: ReceiptPoundSterling,
  claims: ReceiptPoundSterling,
  diary: CalendarDays,
  forms: FilePenLine,
  members: UsersRound,
  messages: MessageSquare,
  profile: UserRound,
  requests: Inbox,
};

function getTargetIcon(targetPath) {
  const icons = targetPath
    .split("/")
    .flatMap((segment) => ICON_BY_PATH_SEGMENT[segment] ?? []);
  return icons.at(-1) ?? Bell;
}

export function NotificationCard({ notification, now, onPress }) {
  const { t } = useTranslation("notifications");
  const { read, targetPath, createdAt } = notification;
  const { title, body } = getNotificationText(notification);

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconCircle
          icon={getTargetIcon(targetPath)}
          tone={read ? "neutral" : "primary"}
        />
        <Column gap="xs" isFlexible>
          <AppText variant="subheading" weight={read ? "medium" : "semibold"}>
            {title}
          </AppText>
          {Boolean(body) && (
            <AppText variant="secondary" color="textMuted">
              {body}
            </AppText>
          )}
          <Row justify="space-between" canWrap>
            <AppText variant="caption" color="textMuted">
              {formatAge(createdAt, now)}
            </AppText>
            {!read && <Badge tone="primary" label={t("unread")} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
