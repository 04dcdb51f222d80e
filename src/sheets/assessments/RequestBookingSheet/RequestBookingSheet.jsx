import { useTranslation } from "react-i18next";

import { showToast } from "#components";
import { useRequestBookingsMutation } from "#hooks";
import { formatDoctorName } from "#utils";

import { AssessmentChoiceSheet } from "../AssessmentChoiceSheet";

/**
 * @param {object} props
 * @param {{doctorId: string, name: string}[]} props.doctors
 * @param {{postcode: ?string, scheduledAt: ?string, expertise: string[]}} props.search
 *   The values of a new assessment. A null `scheduledAt` means now.
 * @param {(assessmentId: string) => void} props.onRequested
 */
export function RequestBookingSheet({
  doctors,
  onRequested,
  onClose,
  ...choiceProps
}) {
  const { t } = useTranslation("assessments");
  const requestMutation = useRequestBookingsMutation();
  const count = doctors.length;
  const names = doctors.map(({ name }) => formatDoctorName(name)).join(", ");

  async function sendRequests(assessmentId) {
    await requestMutation.mutateAsync({
      assessmentId,
      doctorIds: doctors.map(({ doctorId }) => doctorId),
    });
    onClose();
    showToast(t("request.sent", { count }));
    onRequested(assessmentId);
  }

  return (
    <AssessmentChoiceSheet
      title={t("request.title", { count })}
      description={t("request.description", { count, names })}
      submitLabel={t("request.submit", { count })}
      onSubmit={sendRequests}
      onClose={onClose}
      {...choiceProps}
    />
  );
}
