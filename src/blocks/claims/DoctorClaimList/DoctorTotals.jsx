import { useTranslation } from "react-i18next";

import { AppText, Card, Column, Divider, Row } from "#components";
import { useDisclosure, useDoctorClaimTotalsQuery } from "#hooks";
import { PayerTotalsSheet } from "#sheets";
import { formatDate, formatPence } from "#utils";

/** What a doctor is owed and has been paid. It opens the totals by payer. */
export function DoctorTotals() {
  const { t } = useTranslation("claims");
  const { data: totals } = useDoctorClaimTotalsQuery();
  const sheet = useDisclosure();
  if (!totals) return null;
  const payerCount = totals.awaitingPaymentByPayer.length;

  return (
    <>
      <Card onPress={payerCount > 0 ? sheet.open : undefined}>
        <Row gap="lg" align="stretch">
          <Total
            label={t("totals.awaiting")}
            pence={totals.awaitingPaymentPence}
          >
            {payerCount > 0 && (
              <AppText variant="badge" color="primary">
                {t("totals.byPayer")}
              </AppText>
            )}
          </Total>
          <Divider isVertical />
          <Total label={t("totals.paid")} pence={totals.paidThisTaxYearPence}>
            <AppText variant="caption" color="textMuted">
              {t("totals.since", { date: formatDate(totals.taxYearStartsOn) })}
            </AppText>
          </Total>
        </Row>
      </Card>
      <PayerTotalsSheet totals={totals} {...sheet.sheetProps} />
    </>
  );
}

function Total({ label, pence, children }) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <AppText variant="heading" isTabular>
        {formatPence(pence)}
      </AppText>
      {children}
    </Column>
  );
}
