import { useTranslation } from "react-i18next";

import {
  Card,
  DetailRow,
  MeetingDetailsText,
  SectionHeader,
} from "#components";
import { formatDuration, joinDetails, MINUTE_MS } from "#utils";

export function DetailsSection({ assessment }) {
  const { t } = useTranslation("assessments");
  const expertise = assessment.expertise.map((value) =>
    t(`expertise.${value}`)
  );

  return (
    <>
      <SectionHeader title={t("detail.details")} />
      <Card>
        <DetailRow label={t("fields.reference")} value={assessment.reference} />
        <DetailRow
          label={t("fields.place")}
          value={joinDetails(assessment.postcode, assessment.areaName)}
        />
        <DetailRow
          label={t("fields.duration")}
          value={formatDuration(assessment.durationMinutes * MINUTE_MS)}
        />
        {expertise.length > 0 && (
          <DetailRow
            label={t("fields.expertise")}
            value={expertise.join(", ")}
          />
        )}
        <DetailRow label={t("roles.amhp")} value={assessment.amhpName} />
        <DetailRow
          label={t("fields.organisation")}
          value={assessment.organisationName}
        />
        <MeetingDetailsText text={assessment.meetingDetails} />
      </Card>
    </>
  );
}
