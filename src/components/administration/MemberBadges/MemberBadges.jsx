import { useTranslation } from "react-i18next";

import { formatDate, getMemberApprovalWarning } from "#utils";

import { Badge } from "../../labels/Badge";
import { Row } from "../../layout/Row";

const TONE_BY_STATUS = {
  pending: "accent",
  verified: "success",
  rejected: "danger",
  suspended: "danger",
  closed: "neutral",
};

/** A member's status, with anything about them that needs an admin's attention. */
export function MemberBadges({ member }) {
  const { t } = useTranslation("administration", { keyPrefix: "member" });
  const approvalWarning = getMemberApprovalWarning(member);
  return (
    <Row gap="xs" canWrap>
      <Badge
        label={t(`statuses.${member.status}`)}
        tone={TONE_BY_STATUS[member.status]}
      />
      {member.status === "verified" && Boolean(member.reviewRequestedAt) && (
        <Badge label={t("changedDetails")} tone="primary" />
      )}
      {approvalWarning && (
        <Badge
          label={t(`approvalWarnings.${approvalWarning}`, {
            date: formatDate(member.s12ExpiryDate),
          })}
          tone={approvalWarning === "expired" ? "danger" : "warning"}
        />
      )}
    </Row>
  );
}
