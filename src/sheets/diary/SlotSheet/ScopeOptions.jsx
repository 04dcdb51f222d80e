import { useTranslation } from "react-i18next";

import { OptionList } from "#components";

const SCOPES = ["this", "thisAndLater"];

/** Chooses the slots of a series that a change applies to. */
export function ScopeOptions(inputProps) {
  const { t } = useTranslation("diary");
  return (
    <OptionList
      label={t("scope.label")}
      options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
      {...inputProps}
    />
  );
}
