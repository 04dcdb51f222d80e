import { i18n } from "#locales";

import { formatDuration, MINUTE_MS, toLondonTime } from "../time";

const translateKey = (key, values) =>
  i18n.t(`administration:reports.${key}`, values);

/** Returns a whole step of 1, 2 or 5 times a power of ten whose axis fits `maxValue`. */
export function calculateAxisStep(maxValue, maxStepCount) {
  const minStep = Math.max(1, maxValue / maxStepCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((step) => step >= minStep);
}

/** "£500" or "£1.5k" */
export function formatAxisPounds(pounds) {
  return pounds < 1000
    ? translateKey("pounds", { value: pounds })
    : translateKey("thousandsOfPounds", { value: pounds / 1000 });
}

export function formatPercentage(count, totalCount) {
  return translateKey("percentage", {
    value: Math.round((100 * count) / totalCount),
  });
}

export function formatReportMinutes(minutes) {
  return minutes === null
    ? translateKey("noFigure")
    : formatDuration(Math.round(minutes) * MINUTE_MS);
}

export function formatReportDays(dayCount) {
  return dayCount === null
    ? translateKey("noFigure")
    : i18n.t("time.days", { count: Math.round(dayCount) });
}

/** "Jan 2027" */
export function formatReportMonth({ month }) {
  return toLondonTime(month).format("MMM YYYY");
}

/** "Sat 02:00" */
export function formatWeekdayAndHour({ weekday, hour }) {
  return translateKey("searches.weekdayAndHour", {
    weekday: translateKey(`searches.weekdays.${weekday}`),
    hour: String(hour).padStart(2, "0"),
  });
}

export function createMonthlyBars(months, getValue) {
  return months.map((figures) => ({
    label: toLondonTime(figures.month).format(
      months.length > 12 ? "MMM YY" : "MMM"
    ),
    value: getValue(figures) ?? 0,
  }));
}
