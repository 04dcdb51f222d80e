import { useTranslation } from "react-i18next";

import {
  ChipGroupField,
  SelectField,
  TextField,
  ValidatedFormSheet,
} from "#components";
import { useAssessmentUpdateForm } from "#hooks";
import { assessmentDetailsSchema, getChoiceOptions } from "#utils";

import { ServiceUserFields } from "../AssessmentFields";

export function EditAssessmentSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const form = useAssessmentUpdateForm({
    assessment,
    schema: assessmentDetailsSchema,
    defaultValues: {
      serviceUserInitials: assessment.serviceUserInitials,
      localRef: assessment.localRef,
      meetingDetails: assessment.meetingDetails ?? "",
      requiredDoctorCount: assessment.requiredDoctorCount,
      expertise: assessment.expertise,
    },
    onSaved: onClose,
  });

  return (
    <ValidatedFormSheet form={form} title={t("edit.title")} onClose={onClose}>
      <ServiceUserFields form={form} />
      <TextField
        control={form.control}
        name="meetingDetails"
        label={t("fields.meetingDetails")}
        hint={t("edit.meetingDetailsHint")}
        isOptional
        multiline
      />
      <ChipGroupField
        control={form.control}
        name="requiredDoctorCount"
        label={t("fields.doctorCount")}
        options={[1, 2].map((count) => ({
          value: count,
          label: t("edit.doctorCount", { count }),
        }))}
      />
      <SelectField
        control={form.control}
        name="expertise"
        label={t("fields.expertise")}
        options={getChoiceOptions("expertise")}
        isMultiple
        isOptional
      />
    </ValidatedFormSheet>
  );
}
