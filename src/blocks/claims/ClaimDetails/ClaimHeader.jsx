import Landmark from "lucide-react-native/icons/landmark";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Avatar,
  ClaimStatusBadge,
  Column,
  IconCircle,
  Row,
  SyncBadge,
} from "#components";
import { useCurrentUser } from "#hooks";
import { formatDate, formatDoctorName, formatTime } from "#utils";

/** The claim's status and its other party: the doctor, or the payer. */
export function ClaimHeader({ claim }) {
  const { t } = useTranslation("claims");
  const isAdmin = useCurrentUser().role === "admin";
  const { assessedAt, doctorName } = claim;

  return (
    <Row gap="md" align="flex-start">
      {isAdmin ? <Avatar name={doctorName} /> : <IconCircle icon={Landmark} />}
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <AppText variant="subheading" headingLevel={2}>
            {isAdmin ? formatDoctorName(doctorName) : claim.payingOrgName}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t("detail.attended", {
              date: formatDate(assessedAt),
              time: formatTime(assessedAt),
            })}
          </AppText>
        </Column>
        <Row gap="xs" canWrap>
          <ClaimStatusBadge status={claim.status} />
          <SyncBadge status={claim.syncStatus} />
        </Row>
      </Column>
    </Row>
  );
}
