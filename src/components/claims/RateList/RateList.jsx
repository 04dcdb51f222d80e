import { useTranslation } from "react-i18next";

import { formatPence } from "#utils";

import { DetailRow } from "../../cards";
import { Column } from "../../layout";

/** The fees and mileage rate of one rate schedule. */
export function RateList({ rates }) {
  const { t } = useTranslation("claims");
  return (
    <Column gap="sm">
      {Object.entries(rates.feeRates).map(([feeType, pence]) => (
        <DetailRow
          key={feeType}
          isTabular
          label={feeType}
          value={formatPence(pence)}
        />
      ))}
      <DetailRow
        label={t("rates.mileage")}
        value={t("rates.perMile", { rate: rates.mileageRatePence })}
      />
    </Column>
  );
}
