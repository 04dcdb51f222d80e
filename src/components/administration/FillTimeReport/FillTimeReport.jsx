import { useTranslation } from "react-i18next";

import {
  createMonthlyBars,
  formatPercentage,
  formatReportMinutes,
  formatReportMonth,
} from "#utils";

import { ChartCard } from "../ChartCard";
import { ColumnChart } from "../ColumnChart";
import { ReportSection } from "../ReportSection";

export function FillTimeReport({ report: { total, months, buckets } }) {
  const { t } = useTranslation("administration", {
    keyPrefix: "reports.fillTimes",
  });
  const bucketBars = buckets.map((bucket) => ({
    label: t(bucket.maxMinutes === null ? "lastBucket" : "bucket", bucket),
    value: bucket.assessmentCount,
  }));
  return (
    <ReportSection
      title={t("title")}
      isEmpty={total.requestedCount === 0}
      emptyTitle={t("empty")}
      figures={[
        { label: t("median"), value: formatReportMinutes(total.medianMinutes) },
        { label: t("p90"), value: formatReportMinutes(total.p90Minutes) },
        {
          label: t("filled"),
          value: formatPercentage(total.filledCount, total.requestedCount),
          detail: t("filledDetail", total),
        },
      ]}
    >
      <ChartCard
        title={t("monthlyTitle")}
        columnTitles={[t("month"), t("filled"), t("median")]}
        rows={months.map((month) => [
          formatReportMonth(month),
          t("filledDetail", month),
          formatReportMinutes(month.medianMinutes),
        ])}
      >
        <ColumnChart
          bars={createMonthlyBars(months, (month) => month.medianMinutes)}
        />
      </ChartCard>
      <ChartCard
        title={t("bucketsTitle")}
        columnTitles={[t("minutes"), t("requested")]}
        rows={bucketBars.map(({ label, value }) => [label, value])}
      >
        <ColumnChart bars={bucketBars} color="accent" isEveryLabelShown />
      </ChartCard>
    </ReportSection>
  );
}
