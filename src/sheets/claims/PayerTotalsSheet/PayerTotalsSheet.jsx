import { useTranslation } from "react-i18next";

import {
  AppText,
  Column,
  DetailRow,
  Divider,
  ListRow,
  Sheet,
} from "#components";
import { formatDate, formatPence } from "#utils";

/** What each payer owes a doctor. */
export function PayerTotalsSheet({ totals, ...sheetProps }) {
  const { t } = useTranslation("claims");
  return (
    <Sheet
      title={t("totals.awaiting")}
      description={t("totals.description")}
      {...sheetProps}
    >
      <Column gap="none">
        {totals.awaitingPaymentByPayer.map((payer) => (
          <ListRow
            key={payer.payingOrgId}
            title={payer.payingOrgName}
            subtitle={t("totals.payerClaims", {
              count: payer.claimCount,
              date: formatDate(payer.oldestSubmittedAt),
            })}
            trailing={
              <AppText isTabular>{formatPence(payer.totalPence)}</AppText>
            }
          />
        ))}
      </Column>
      <Divider />
      <DetailRow
        isTotal
        label={t("amounts.total")}
        value={formatPence(totals.awaitingPaymentPence)}
      />
    </Sheet>
  );
}
