import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ChipGroupField,
  OptionListField,
  SelectField,
  ValidatedFormSheet,
} from "#components";
import {
  useCompleteAssessmentMutation,
  useOrganisationsQuery,
  useUpdateCompletionMutation,
  useValidatedForm,
} from "#hooks";
import {
  completionSchema,
  getBookedDoctorOptions,
  getChangedInstant,
  getChoiceOptions,
  getLatestBookings,
  splitInstant,
} from "#utils";

import { DateAndTimeFields } from "../AssessmentFields";

const isAccepted = ({ status }) => status === "accepted";

/** Completes an open assessment, or corrects the completion of a completed one. */
export function CompletionSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const [isCorrection] = useState(assessment.status === "completed");
  const [defaultAssessedAt] = useState(() =>
    Math.min(Date.now(), Date.parse(assessment.scheduledAt))
  );
  const completeMutation = useCompleteAssessmentMutation();
  const updateMutation = useUpdateCompletionMutation();
  const payers = useOrganisationsQuery({ isPayer: true }).data ?? [];
  // Fixed on opening, so that a doctor who withdraws meanwhile can still be unticked.
  const [bookings] = useState(() =>
    getLatestBookings(assessment.bookings).filter(
      (booking) =>
        isAccepted(booking) || booking.cancellationReason === "didNotAttend"
    )
  );

  async function saveCompletion({ date, time, ...fields }) {
    const body = { ...fields, assessmentId: assessment.id };
    if (isCorrection) {
      await updateMutation.mutateAsync({
        ...body,
        version: assessment.version,
      });
    } else {
      const assessedAt = getChangedInstant({ date, time }, defaultAssessedAt);
      await completeMutation.mutateAsync({ ...body, assessedAt });
    }
    onClose();
  }

  const form = useValidatedForm({
    schema: completionSchema,
    defaultValues: {
      outcome: assessment.outcome ?? "",
      attendedDoctorIds: bookings
        .filter(isAccepted)
        .map(({ doctorId }) => doctorId),
      suggestedPayerId: assessment.suggestedPayerId ?? "",
      ...splitInstant(defaultAssessedAt),
    },
    fieldNameByApiName: { assessedAt: "date" },
    onSubmit: saveCompletion,
  });
  const textKey = isCorrection ? "correct" : "complete";

  return (
    <ValidatedFormSheet
      form={form}
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.description`)}
      submitLabel={t(`${textKey}.submit`)}
      onClose={onClose}
    >
      <ChipGroupField
        control={form.control}
        name="outcome"
        label={t("fields.outcome")}
        options={getChoiceOptions("assessments:outcomes")}
      />
      {bookings.length > 0 && (
        <OptionListField
          control={form.control}
          name="attendedDoctorIds"
          label={t("complete.attendance")}
          hint={t("complete.attendanceHint")}
          options={getBookedDoctorOptions(bookings)}
          isMultiple
        />
      )}
      {!isCorrection && (
        <DateAndTimeFields
          control={form.control}
          dateLabel={t("complete.date")}
        />
      )}
      <SelectField
        control={form.control}
        name="suggestedPayerId"
        label={t("fields.suggestedPayer")}
        hint={t("complete.payerHint")}
        options={[
          { value: "", label: t("complete.unknownPayer") },
          ...payers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        isOptional
      />
    </ValidatedFormSheet>
  );
}
