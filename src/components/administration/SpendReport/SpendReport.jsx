import { useTranslation } from "react-i18next";

import {
  createMonthlyBars,
  formatAxisPounds,
  formatPence,
  formatReportDays,
  formatReportMonth,
} from "#utils";

import { ChartCard } from "../ChartCard";
import { ColumnChart } from "../ColumnChart";
import { ReportSection } from "../ReportSection";

export function SpendReport({ report: { total, months } }) {
  const { t } = useTranslation("administration", {
    keyPrefix: "reports.spend",
  });
  return (
    <ReportSection
      title={t("title")}
      isEmpty={total.claimCount === 0}
      emptyTitle={t("empty")}
      figures={[
        {
          label: t("paid"),
          value: formatPence(total.totalPence),
          detail: t("claimCount", { count: total.claimCount }),
        },
        {
          label: t("daysToPay"),
          value: formatReportDays(total.medianDaysToPay),
        },
        {
          label: t("travel"),
          value: formatPence(total.mileagePence + total.expensesPence),
        },
      ]}
    >
      <ChartCard
        title={t("monthlyTitle")}
        columnTitles={[t("month"), t("claims"), t("paid")]}
        rows={months.map((month) => [
          formatReportMonth(month),
          month.claimCount,
          formatPence(month.totalPence),
        ])}
      >
        <ColumnChart
          bars={createMonthlyBars(months, (month) => month.totalPence / 100)}
          formatAxisValue={formatAxisPounds}
        />
      </ChartCard>
      <ChartCard
        title={t("daysTitle")}
        columnTitles={[t("month"), t("daysToPay")]}
        rows={months.map((month) => [
          formatReportMonth(month),
          formatReportDays(month.medianDaysToPay),
        ])}
      >
        <ColumnChart
          bars={createMonthlyBars(months, (month) => month.medianDaysToPay)}
          color="accent"
        />
      </ChartCard>
    </ReportSection>
  );
}
