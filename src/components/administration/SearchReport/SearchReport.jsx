import { useTranslation } from "react-i18next";

import { formatPercentage, formatWeekdayAndHour } from "#utils";

import { ChartCard } from "../ChartCard";
import { ReportSection } from "../ReportSection";
import { WeeklyHeatmap } from "../WeeklyHeatmap";

export function SearchReport({
  report: { searchCount, emptySearchCount, hours },
}) {
  const { t } = useTranslation("administration", {
    keyPrefix: "reports.searches",
  });
  const rankedHours = hours
    .filter((hour) => hour.emptySearchCount > 0)
    .sort((first, second) => second.emptySearchCount - first.emptySearchCount);
  return (
    <ReportSection
      title={t("title")}
      isEmpty={searchCount === 0}
      emptyTitle={t("empty")}
      figures={[
        { label: t("count"), value: searchCount.toLocaleString("en-GB") },
        {
          label: t("emptyCount"),
          value: emptySearchCount.toLocaleString("en-GB"),
          detail: formatPercentage(emptySearchCount, searchCount),
        },
        ...rankedHours.slice(0, 1).map((hour) => ({
          label: t("worstHour"),
          value: formatWeekdayAndHour(hour),
        })),
      ]}
    >
      <ChartCard
        title={t("heatmapTitle")}
        columnTitles={[t("hour"), t("count"), t("emptyCount")]}
        rows={rankedHours.map((hour) => [
          formatWeekdayAndHour(hour),
          hour.searchCount,
          hour.emptySearchCount,
        ])}
      >
        <WeeklyHeatmap
          cells={rankedHours.map((hour) => ({
            ...hour,
            value: hour.emptySearchCount,
          }))}
        />
      </ChartCard>
    </ReportSection>
  );
}
