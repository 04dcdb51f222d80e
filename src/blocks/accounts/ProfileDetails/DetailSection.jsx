import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { Card, DetailRow, Divider, SectionHeader } from "#components";

/** `values` maps the name of each profile field to its text. */
export function DetailSection({ name, values }) {
  const { t } = useTranslation("accounts");

  return (
    <>
      <SectionHeader title={t(`profile.sections.${name}`)} />
      <Card>
        {Object.entries(values).map(([field, value], index) => (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <DetailRow
              label={t([`profile.shortLabels.${field}`, `fields.${field}`])}
              value={value || t("profile.notSet")}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
