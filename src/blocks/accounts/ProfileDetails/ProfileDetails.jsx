import { useTranslation } from "react-i18next";

import { formatLongDate, formatPhone } from "#utils";

import { DetailSection } from "./DetailSection";

export function ProfileDetails({ profile }) {
  const { t } = useTranslation();
  const { role, email, phones, workAddress, gender, actingAuthority } = profile;
  const formatChoices = (listName) =>
    profile[listName].map((value) => t(`${listName}.${value}`)).join(", ");

  return (
    <>
      <DetailSection
        name="contact"
        values={{
          email,
          phones: phones.map(formatPhone).join("\n"),
          ...(role !== "admin" && { workAddress }),
        }}
      />
      {role === "amhp" && (
        <DetailSection
          name="authorities"
          values={{
            actingAuthority,
            approvingAuthority: profile.approvingAuthority ?? actingAuthority,
          }}
        />
      )}
      {role === "doctor" && (
        <>
          <DetailSection
            name="approval"
            values={{
              gmcNumber: profile.gmcNumber,
              s12ExpiryDate: formatLongDate(profile.s12ExpiryDate),
            }}
          />
          <DetailSection
            name="search"
            values={{
              expertise: formatChoices("expertise"),
              languages: formatChoices("languages"),
              gender: gender && t(`genders.${gender}`),
              basePostcode: profile.basePostcode,
            }}
          />
        </>
      )}
    </>
  );
}
