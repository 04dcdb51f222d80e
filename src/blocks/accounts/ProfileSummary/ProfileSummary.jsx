import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  Row,
  SyncBadge,
} from "#components";
import { useCurrentUser, useNow } from "#hooks";
import {
  countCalendarDays,
  formatDate,
  formatUserName,
  HOUR_MS,
  joinDetails,
} from "#utils";

import { PendingChangeNotice } from "./PendingChangeNotice";

const EXPIRY_WARNING_DAY_COUNT = 90;
const BADGE_PROPS_BY_APPROVAL = {
  verified: { tone: "success", icon: CircleCheck },
  current: { tone: "success", icon: CircleCheck },
  expiring: { tone: "warning", icon: CircleAlert },
  expired: { tone: "danger", icon: CircleAlert },
};

function getApprovalState({ role, s12ExpiryDate }, now) {
  if (role !== "doctor") return "verified";
  const remainingDayCount = countCalendarDays(now, s12ExpiryDate);
  if (remainingDayCount < 0) return "expired";
  return remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? "expiring" : "current";
}

export function ProfileSummary({ profile }) {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const { organisations } = useCurrentUser();
  const approval = getApprovalState(profile, useNow(HOUR_MS));
  const date = profile.s12ExpiryDate && formatDate(profile.s12ExpiryDate);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={profile.name} tone="primary" size={60} />
        <Column gap="none" isFlexible>
          <AppText variant="heading" headingLevel={2}>
            {formatUserName(profile)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              t(`roles.${profile.role}`),
              ...organisations.map(({ name }) => name)
            )}
          </AppText>
        </Column>
      </Row>
      <Row canWrap>
        <Badge
          label={t(`profile.approval.${approval}`, { date })}
          {...BADGE_PROPS_BY_APPROVAL[approval]}
        />
        <SyncBadge status={profile.syncStatus} />
      </Row>
      {approval === "expired" && !profile.pendingChange?.s12ExpiryDate && (
        <Banner tone="danger" message={t("profile.approval.expiredNotice")} />
      )}
      {profile.pendingChange && (
        <PendingChangeNotice change={profile.pendingChange} />
      )}
      {profile.syncStatus === "failed" && (
        <Button
          variant="danger"
          label={t("profile.reviewFailedSync")}
          onPress={() => navigation.navigate("Outbox")}
        />
      )}
      <Button
        variant="tonal"
        icon={Pencil}
        label={t("editProfile.title")}
        onPress={() => navigation.navigate("EditProfile")}
      />
    </Card>
  );
}
