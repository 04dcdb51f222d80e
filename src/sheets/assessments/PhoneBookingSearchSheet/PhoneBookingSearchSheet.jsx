import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  OptionList,
  QueryView,
  SearchInput,
  useFieldProps,
  ValidatedFormSheet,
} from "#components";
import {
  useDebouncedValue,
  useDoctorsByNameQuery,
  useRecordPhoneBookingMutation,
  useValidatedForm,
} from "#hooks";
import {
  formatDoctorName,
  formatPhone,
  getPageItems,
  phoneBookingSchema,
} from "#utils";

/** Records a phone agreement for `assessment` with a doctor found by name. */
export function PhoneBookingSearchSheet({ assessment, onClose }) {
  const { t } = useTranslation("assessments");
  const [nameText, setNameText] = useState("");
  const name = useDebouncedValue(nameText.trim());
  const recordMutation = useRecordPhoneBookingMutation();
  const form = useValidatedForm({
    schema: phoneBookingSchema,
    defaultValues: { doctorId: "" },
    onSubmit: async ({ doctorId }) => {
      await recordMutation.mutateAsync({
        assessmentId: assessment.id,
        doctorId,
      });
      onClose();
    },
  });
  const { error, ...selectionProps } = useFieldProps({
    control: form.control,
    name: "doctorId",
  });

  function handleNameChange(text) {
    setNameText(text);
    form.reset();
  }

  return (
    <ValidatedFormSheet
      form={form}
      title={t("phone.title")}
      description={t("phone.searchDescription")}
      submitLabel={t("phone.submit")}
      onClose={onClose}
    >
      <SearchInput
        label={t("phone.doctorName")}
        value={nameText}
        error={error}
        onChange={handleNameChange}
      />
      {Boolean(name) && (
        <DoctorOptions
          name={name}
          assessment={assessment}
          {...selectionProps}
        />
      )}
    </ValidatedFormSheet>
  );
}

function DoctorOptions({ name, assessment, ...selectionProps }) {
  const { t } = useTranslation("assessments");
  const doctorsQuery = useDoctorsByNameQuery(name, {
    scheduledAt: assessment.scheduledAt,
  });
  const options = getPageItems(doctorsQuery.data).map((doctor) => ({
    value: doctor.doctorId,
    label: formatDoctorName(doctor.name),
    description: doctor.isApproved
      ? doctor.phones.map(formatPhone).join(", ")
      : t("phone.notApproved"),
    isDisabled: !doctor.isApproved,
  }));

  return (
    <QueryView query={doctorsQuery} skeletonCount={1}>
      {() =>
        options.length === 0 ? (
          <AppText color="textMuted">{t("phone.noMatch")}</AppText>
        ) : (
          <OptionList
            label={t("doctors.title")}
            isLabelHidden
            options={options}
            {...selectionProps}
          />
        )
      }
    </QueryView>
  );
}
