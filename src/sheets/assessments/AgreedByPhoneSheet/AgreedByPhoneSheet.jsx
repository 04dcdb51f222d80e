import { useTranslation } from "react-i18next";

import { useRecordPhoneBookingMutation } from "#hooks";
import { formatDoctorName } from "#utils";

import { AssessmentChoiceSheet } from "../AssessmentChoiceSheet";

/** Takes the props of RequestBookingSheet, with one `doctor` for `doctors`. */
export function AgreedByPhoneSheet({
  doctor,
  onRequested,
  onClose,
  ...choiceProps
}) {
  const { t } = useTranslation("assessments");
  const recordMutation = useRecordPhoneBookingMutation();

  async function recordBooking(assessmentId) {
    await recordMutation.mutateAsync({
      assessmentId,
      doctorId: doctor.doctorId,
    });
    onClose();
    onRequested?.(assessmentId);
  }

  return (
    <AssessmentChoiceSheet
      title={t("phone.title")}
      description={t("phone.description", {
        name: formatDoctorName(doctor.name),
      })}
      submitLabel={t("phone.submit")}
      onSubmit={recordBooking}
      onClose={onClose}
      {...choiceProps}
    />
  );
}
