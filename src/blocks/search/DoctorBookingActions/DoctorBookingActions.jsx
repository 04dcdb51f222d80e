import PhoneCall from "lucide-react-native/icons/phone-call";
import { useTranslation } from "react-i18next";

import { Button } from "#components";
import { canRequestDoctor } from "#utils";

import { useDoctorActions } from "../DoctorActionsProvider";

export function DoctorBookingActions({ doctor }) {
  const { t } = useTranslation("search");
  const { requestDoctors, recordPhoneAgreement } = useDoctorActions();

  return (
    <>
      {canRequestDoctor(doctor) && (
        <Button
          label={t(doctor.bookingStatus ? "askAgain" : "requestBooking")}
          onPress={() => requestDoctors([doctor])}
        />
      )}
      <Button
        isCompact
        variant="text"
        icon={PhoneCall}
        label={t("doctor.agreedByPhone")}
        onPress={() => recordPhoneAgreement(doctor)}
      />
    </>
  );
}
