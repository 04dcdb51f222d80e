import { useTranslation } from "react-i18next";

import { formatPence } from "#utils";

import { DetailRow } from "../../cards";
import { Column } from "../../layout";

/** The fee, mileage and expenses of a claim, and their total. */
export function ClaimAmounts({ claim }) {
  const { t } = useTranslation("claims");
  return (
    <Column>
      <DetailRow
        isTabular
        label={t("amounts.fee", { feeType: claim.feeType })}
        value={formatPence(claim.feePence)}
      />
      <DetailRow
        isTabular
        label={t("amounts.mileage", {
          count: claim.miles,
          rate: claim.mileageRatePence,
        })}
        value={formatPence(claim.mileagePence)}
      />
      {claim.expensesPence > 0 && (
        <DetailRow
          isTabular
          label={claim.expensesDescription || t("amounts.expenses")}
          value={formatPence(claim.expensesPence)}
        />
      )}
      <DetailRow
        isTotal
        label={t("amounts.total")}
        value={formatPence(claim.totalPence)}
      />
    </Column>
  );
}
