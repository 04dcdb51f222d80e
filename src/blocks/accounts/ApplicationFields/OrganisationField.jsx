import { useTranslation } from "react-i18next";

import { Button, ErrorBanner, SelectField } from "#components";
import { useOrganisationsQuery } from "#hooks";

export function OrganisationField({ control, role }) {
  const { t } = useTranslation("accounts");
  const query = useOrganisationsQuery();
  const options = (query.data ?? [])
    .filter(({ type }) => role === "doctor" || type !== "paying")
    .map(({ id, name, odsCode }) => ({
      value: id,
      label: name,
      description: odsCode,
    }));

  return (
    <>
      <SelectField
        control={control}
        name="orgId"
        label={t(`application.organisation.${role}.label`)}
        hint={t(`application.organisation.${role}.hint`)}
        placeholder={t(query.isPending ? "states.loading" : "inputs.choose")}
        options={options}
      />
      <ErrorBanner error={query.data ? null : query.error}>
        <Button
          isCompact
          variant="secondary"
          label={t("actions.tryAgain")}
          onPress={() => query.refetch()}
        />
      </ErrorBanner>
    </>
  );
}
