import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Card,
  DateField,
  FullNameField,
  GmcNumberField,
  OptionListField,
  PhoneField,
  SectionHeader,
} from "#components";
import { getFocusNextProps } from "#utils";

import { OrganisationField } from "./OrganisationField";

const APPLICANT_ROLES = ["doctor", "amhp"];

/** The details that an admin verifies, for a form with `applicationSchema`. */
export function ApplicationFields({ form }) {
  const { t } = useTranslation("accounts");
  const { control } = form;
  const role = useWatch({ control, name: "role" });

  return (
    <>
      <SectionHeader title={t("application.work")} />
      <Card gap="lg">
        <OptionListField
          control={control}
          name="role"
          label={t("fields.role")}
          options={APPLICANT_ROLES.map((value) => ({
            value,
            label: t(`roles.${value}`),
            description: t(`application.roles.${value}`),
          }))}
        />
        <OrganisationField control={control} role={role} />
        {role === "doctor" && (
          <>
            <GmcNumberField control={control} />
            <DateField
              control={control}
              name="s12ExpiryDate"
              label={t("fields.s12ExpiryDate")}
            />
          </>
        )}
      </Card>
      <SectionHeader title={t("application.contact")} />
      <Card gap="lg">
        <FullNameField
          control={control}
          hint={t("hints.name")}
          {...getFocusNextProps(form, "phone")}
        />
        <PhoneField control={control} hint={t("hints.phone")} />
      </Card>
    </>
  );
}
