import { useTranslation } from "react-i18next";

import { formatDoctorAvailability, formatDoctorName } from "#utils";

import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { DoctorBadges } from "../DoctorBadges";

/** A doctor's name, availability, distance if known, and badges. */
export function DoctorSummary({ doctor, leading }) {
  const { t } = useTranslation("search");

  return (
    <Column gap="sm">
      <Row gap="md">
        {leading}
        <Column gap="none" isFlexible>
          <AppText variant="subheading">
            {formatDoctorName(doctor.name)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatDoctorAvailability(doctor)}
          </AppText>
        </Column>
        {doctor.distanceMiles !== undefined && (
          <Column gap="none" align="flex-end">
            <AppText variant="subheading" isTabular>
              {doctor.distanceMiles.toFixed(1)}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t("milesUnit")}
            </AppText>
          </Column>
        )}
      </Row>
      <DoctorBadges doctor={doctor} />
    </Column>
  );
}
