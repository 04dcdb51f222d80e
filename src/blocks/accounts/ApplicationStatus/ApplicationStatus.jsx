import Building from "lucide-react-native/icons/building";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Avatar,
  Badge,
  Banner,
  Card,
  Column,
  IconText,
  Row,
} from "#components";
import { formatUserName } from "#utils";

const BADGE_PROPS_BY_STATUS = {
  pending: { icon: Hourglass, tone: "warning" },
  rejected: { icon: CircleAlert, tone: "danger" },
};

/** Who applied to which organisation, and the answer so far. */
export function ApplicationStatus({ user, children }) {
  const { t } = useTranslation("accounts");

  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} />
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{formatUserName(user)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`roles.${user.role}`)}
          </AppText>
        </Column>
        <Badge
          label={t(`waiting.${user.status}.badge`)}
          {...BADGE_PROPS_BY_STATUS[user.status]}
        />
      </Row>
      <IconText icon={Building} iconColor="textMuted">
        {user.organisations[0]?.name}
      </IconText>
      {user.status === "rejected" && (
        <Banner
          tone="danger"
          title={t("waiting.reasonTitle")}
          message={user.statusReason}
        />
      )}
      {children}
    </Card>
  );
}
