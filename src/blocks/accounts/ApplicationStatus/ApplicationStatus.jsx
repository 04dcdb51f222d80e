import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { AppText, Avatar, Badge, Banner, Card, Column, Row } from "#components";
import { formatUserName, joinDetails } from "#utils";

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
            {joinDetails(t(`roles.${user.role}`), user.organisations[0]?.name)}
          </AppText>
        </Column>
      </Row>
      <Badge
        label={t(`waiting.${user.status}.badge`)}
        {...BADGE_PROPS_BY_STATUS[user.status]}
      />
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
