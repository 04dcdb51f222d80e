import { useTranslation } from "react-i18next";

import { Badge } from "../../labels";

const TONE_BY_STATUS = {
  draft: "neutral",
  submitted: "accent",
  underReview: "primary",
  approved: "success",
  rejected: "danger",
  paid: "success",
};

export function ClaimStatusBadge({ status }) {
  const { t } = useTranslation("claims");
  return (
    <Badge label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
  );
}
