import { useTranslation } from "react-i18next";

import { hasVacancy } from "#utils";

import { Badge } from "../../labels";

const TONE_BY_STATUS = {
  draft: "neutral",
  booking: "warning",
  booked: "primary",
  completed: "accent",
  cancelled: "neutral",
};

/** "Booked · 1 of 2" */
export function AssessmentStatusBadge({ assessment }) {
  const { t } = useTranslation("assessments");
  const { status, acceptedDoctorCount, requiredDoctorCount } = assessment;
  const isFilled = status === "booked" && !hasVacancy(assessment);

  return (
    <Badge
      tone={isFilled ? "success" : TONE_BY_STATUS[status]}
      label={t(`status.${status}`, {
        acceptedDoctorCount,
        requiredDoctorCount,
      })}
    />
  );
}
