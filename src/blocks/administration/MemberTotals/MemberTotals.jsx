import { useTranslation } from "react-i18next";

import { Row, StatCard } from "#components";
import { useMemberTotalsQuery } from "#hooks";

export function MemberTotals() {
  const { t } = useTranslation("administration", {
    keyPrefix: "members.totals",
  });
  const { data: totals } = useMemberTotalsQuery();
  if (!totals) return null;
  return (
    <Row gap="lg" align="stretch">
      <StatCard label={t("pending")} value={totals.pendingCount} />
      <StatCard
        label={t("secondFactor")}
        value={totals.secondFactorCount}
        detail={t("secondFactorDetail", { count: totals.activeCount })}
      />
      <StatCard
        label={t("expiring")}
        value={totals.expiringApprovalCount}
        detail={t("expiringDetail")}
      />
    </Row>
  );
}
