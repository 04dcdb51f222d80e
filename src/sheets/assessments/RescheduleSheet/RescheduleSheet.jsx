import { useTranslation } from "react-i18next";

import { ChipGroupField, ValidatedFormSheet } from "#components";
import { useAssessmentUpdateForm } from "#hooks";
import {
  formatDuration,
  getChangedInstant,
  MINUTE_MS,
  rescheduleSchema,
  splitInstant,
} from "#utils";

import { PostcodeField } from "../../search/PostcodeField";
import { DateAndTimeFields } from "../AssessmentFields";

const DURATIONS_MINUTES = [60, 90, 120, 180, 240];

export function RescheduleSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const { postcode, scheduledAt, durationMinutes } = assessment;
  const form = useAssessmentUpdateForm({
    assessment,
    schema: rescheduleSchema,
    defaultValues: { postcode, durationMinutes, ...splitInstant(scheduledAt) },
    buildChanges: ({ date, time, ...fields }) => ({
      ...fields,
      scheduledAt: getChangedInstant({ date, time }, scheduledAt),
    }),
    onSaved: onClose,
  });
  const durationOptions = [
    ...new Set([...DURATIONS_MINUTES, durationMinutes]),
  ].map((value) => ({ value, label: formatDuration(value * MINUTE_MS) }));

  return (
    <ValidatedFormSheet
      form={form}
      title={t("reschedule.title")}
      description={
        assessment.acceptedDoctorCount > 0 && t("reschedule.description")
      }
      onClose={onClose}
    >
      <DateAndTimeFields control={form.control} />
      <ChipGroupField
        control={form.control}
        name="durationMinutes"
        label={t("fields.duration")}
        options={durationOptions}
      />
      <PostcodeField
        control={form.control}
        name="postcode"
        label={t("fields.postcode")}
      />
    </ValidatedFormSheet>
  );
}
