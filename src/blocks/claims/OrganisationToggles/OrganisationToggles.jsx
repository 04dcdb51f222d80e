import FilePen from "lucide-react-native/icons/file-pen";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, ListCard, showToast, ToggleRow } from "#components";
import { useUpdateOrganisationMutation } from "#hooks";
import { getErrorMessage } from "#utils";

// `restrictiveValue` interrupts members' work, so it needs a confirmation.
const TOGGLES = [
  { name: "formsEnabled", icon: FilePen, restrictiveValue: false },
  { name: "isSecondFactorRequired", icon: ShieldCheck, restrictiveValue: true },
];

/** The switches that apply to every member of the organisation. */
export function OrganisationToggles({ settings }) {
  const { t } = useTranslation("claims");
  const mutation = useUpdateOrganisationMutation();
  const [toggleToConfirm, setToggleToConfirm] = useState(null);
  const values = { ...settings, ...(mutation.isPending && mutation.variables) };

  function handleChange(toggle, value) {
    if (value === toggle.restrictiveValue) {
      setToggleToConfirm(toggle);
    } else {
      mutation.mutate(
        { [toggle.name]: value },
        { onError: (error) => showToast(getErrorMessage(error), "danger") }
      );
    }
  }

  return (
    <>
      <ListCard>
        {TOGGLES.map((toggle) => (
          <ToggleRow
            key={toggle.name}
            icon={toggle.icon}
            label={t(`settings.${toggle.name}.label`)}
            description={t(`settings.${toggle.name}.description`)}
            value={values[toggle.name]}
            onChange={(value) => handleChange(toggle, value)}
          />
        ))}
      </ListCard>
      {toggleToConfirm && (
        <ConfirmSheet
          title={t(`settings.${toggleToConfirm.name}.confirmTitle`)}
          description={t(`settings.${toggleToConfirm.name}.consequence`)}
          confirmLabel={t(`settings.${toggleToConfirm.name}.confirm`)}
          onConfirm={() =>
            mutation.mutateAsync({
              [toggleToConfirm.name]: toggleToConfirm.restrictiveValue,
            })
          }
          onClose={() => setToggleToConfirm(null)}
        />
      )}
    </>
  );
}
