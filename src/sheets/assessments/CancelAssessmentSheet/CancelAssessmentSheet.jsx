import Info from "lucide-react-native/icons/info";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Banner,
  OptionListField,
  TextField,
  ValidatedFormSheet,
} from "#components";
import { useCancelAssessmentMutation, useValidatedForm } from "#hooks";
import { assessmentCancellationSchema, getBookedDoctorOptions } from "#utils";

export function CancelAssessmentSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const cancelMutation = useCancelAssessmentMutation();
  const form = useValidatedForm({
    schema: assessmentCancellationSchema,
    defaultValues: { reason: "", travelledDoctorIds: [] },
    onSubmit: async (values) => {
      await cancelMutation.mutateAsync({
        ...values,
        assessmentId: assessment.id,
      });
      onClose();
    },
  });
  const travelledDoctorIds = useWatch({
    control: form.control,
    name: "travelledDoctorIds",
  });
  const acceptedBookings = assessment.bookings.filter(
    ({ status }) => status === "accepted"
  );

  return (
    <ValidatedFormSheet
      form={form}
      title={t("cancel.title")}
      description={t("cancel.description")}
      submitLabel={t("cancel.submit")}
      isDestructive
      onClose={onClose}
    >
      {acceptedBookings.length > 0 && (
        <OptionListField
          control={form.control}
          name="travelledDoctorIds"
          label={t("cancel.travelled")}
          hint={t("cancel.travelledHint")}
          options={getBookedDoctorOptions(acceptedBookings)}
          isMultiple
        />
      )}
      {travelledDoctorIds.length > 0 && (
        <Banner
          tone="accent"
          icon={Info}
          message={t("cancel.travelledNotice")}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t("fields.reason")}
        isOptional
        multiline
      />
    </ValidatedFormSheet>
  );
}
