import { useTranslation } from "react-i18next";

import { canRequestDoctor, formatDoctorName } from "#utils";

import { Button } from "../../buttons/Button";
import { CallButton } from "../../buttons/CallButton";
import { Touchable } from "../../buttons/Touchable";
import { Card } from "../../cards/Card";
import { Avatar } from "../../icons/Avatar";
import { Row } from "../../layout/Row";
import { DoctorSummary } from "../DoctorSummary";

/** A doctor with the buttons to call and to request a booking. */
export function DoctorCard({ doctor, onPress, onRequest }) {
  const { t } = useTranslation("search");
  const name = formatDoctorName(doctor.name);
  const canRequest = canRequestDoctor(doctor);
  const action = t(doctor.bookingStatus ? "askAgain" : "requestBooking");

  return (
    <Card>
      <Touchable onPress={() => onPress(doctor)}>
        <DoctorSummary
          doctor={doctor}
          leading={<Avatar name={doctor.name} />}
        />
      </Touchable>
      <Row>
        <CallButton
          isCompact
          isFlexible={!canRequest}
          name={name}
          phone={doctor.phones[0]}
        />
        {canRequest && (
          <Button
            isCompact
            isFlexible
            variant="tonal"
            label={action}
            aria-label={t("doctorAction", { action, name })}
            onPress={() => onRequest([doctor])}
          />
        )}
      </Row>
    </Card>
  );
}
