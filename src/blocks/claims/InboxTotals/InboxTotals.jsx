import { useTranslation } from "react-i18next";

import { Row, StatCard } from "#components";
import { useInboxTotalsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatPence } from "#utils";

const MISSING_VALUE = "–";

/** The number and value of the claims that wait, and the usual time to pay. */
export function InboxTotals() {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const { data: totals } = useInboxTotalsQuery();
  const hasPayments = totals?.recentPaymentCount > 0;

  return (
    <Row gap={isWideLayout ? "lg" : "md"} align="stretch">
      {["toReview", "approved"].map((queue) => (
        <StatCard
          key={queue}
          label={t(`inbox.totals.${queue}`, {
            context: isWideLayout ? undefined : "short",
          })}
          value={totals?.[queue].claimCount ?? MISSING_VALUE}
          detail={totals && formatPence(totals[queue].totalPence)}
        />
      ))}
      {isWideLayout && (
        <StatCard
          label={t("inbox.totals.timeToPay")}
          value={
            hasPayments
              ? t("time.days", { count: totals.medianDaysToPay })
              : MISSING_VALUE
          }
          detail={
            hasPayments &&
            t("inbox.totals.sample", { count: totals.recentPaymentCount })
          }
        />
      )}
    </Row>
  );
}
