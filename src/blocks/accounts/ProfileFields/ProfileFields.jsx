import { useTranslation } from "react-i18next";

import { Card, FullNameField, SectionHeader, TextField } from "#components";

import { DoctorFields } from "./DoctorFields";
import { PhoneFields } from "./PhoneFields";

/** The fields of a `useProfileForm` form that apply to `role`. */
export function ProfileFields({ form, role }) {
  const { t } = useTranslation("accounts");
  const { control } = form;
  const isAdmin = role === "admin";

  return (
    <>
      <SectionHeader title={t("profile.sections.contact")} />
      <Card gap="lg">
        <FullNameField
          control={control}
          hint={isAdmin ? undefined : t("hints.reviewedField")}
        />
        <PhoneFields form={form} isOptional={isAdmin} />
        {!isAdmin && (
          <TextField
            isOptional
            multiline
            control={control}
            name="workAddress"
            label={t("fields.workAddress")}
            hint={t("hints.workAddress")}
            autoCapitalize="words"
          />
        )}
      </Card>
      {role === "doctor" && <DoctorFields control={control} />}
      {role === "amhp" && (
        <>
          <SectionHeader title={t("profile.sections.authorities")} />
          <Card gap="lg">
            {["actingAuthority", "approvingAuthority"].map((name) => (
              <TextField
                key={name}
                isOptional
                control={control}
                name={name}
                label={t(`fields.${name}`)}
                hint={t(`hints.${name}`)}
                autoCapitalize="words"
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
