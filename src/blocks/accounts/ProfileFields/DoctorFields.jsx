import { useTranslation } from "react-i18next";

import {
  Card,
  ChipGroupField,
  DateField,
  GmcNumberField,
  SectionHeader,
  SelectField,
} from "#components";
import { PostcodeField } from "#sheets";
import { getChoiceOptions } from "#utils";

export function DoctorFields({ control }) {
  const { t } = useTranslation("accounts");
  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`fields.${name}`),
  });

  return (
    <>
      <SectionHeader title={t("profile.sections.approval")} />
      <Card gap="lg">
        <GmcNumberField control={control} hint={t("hints.reviewedField")} />
        <DateField
          {...getFieldProps("s12ExpiryDate")}
          hint={t("hints.s12ExpiryDate")}
        />
      </Card>
      <SectionHeader title={t("profile.sections.search")} />
      <Card gap="lg">
        <ChipGroupField
          {...getFieldProps("expertise")}
          isMultiple
          options={getChoiceOptions("expertise")}
        />
        <SelectField
          {...getFieldProps("languages")}
          isMultiple
          options={getChoiceOptions("languages")}
        />
        <SelectField
          {...getFieldProps("gender")}
          options={[
            ...getChoiceOptions("genders"),
            { value: "", label: t("editProfile.noGender") },
          ]}
        />
        <PostcodeField
          {...getFieldProps("basePostcode")}
          isOptional
          hint={t("hints.basePostcode")}
        />
      </Card>
    </>
  );
}
