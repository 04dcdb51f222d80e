import dayjs from "dayjs";
import Joi from "joi";

import { fieldSchemas } from "../fieldSchemas";
import { toDateString } from "../time";

/** @typedef {{preset?: string, from?: string, to?: string}} DateRange Inclusive dates. */

// The NHS financial year starts on 1 April.
const getFinancialYearStart = (day) =>
  day.subtract(3, "month").startOf("year").add(3, "month");

const BOUNDS_BY_PRESET = {
  anyTime: () => [],
  today: (today) => [today, today],
  last7Days: (today) => [today.subtract(6, "day"), today],
  last30Days: (today) => [today.subtract(29, "day"), today],
  last3Months: (today) => [today.subtract(2, "month").startOf("month"), today],
  last12Months: (today) => [
    today.subtract(11, "month").startOf("month"),
    today,
  ],
  financialYear: (today) => [getFinancialYearStart(today), today],
  previousFinancialYear: (today) => [
    getFinancialYearStart(today).subtract(1, "year"),
    getFinancialYearStart(today).subtract(1, "day"),
  ],
};

/** @returns {DateRange} */
export function getPresetDateRange(preset, today = toDateString()) {
  const [from, to] = BOUNDS_BY_PRESET[preset](dayjs(today)).map((day) =>
    day.format("YYYY-MM-DD")
  );
  return { preset, from, to };
}

export const dateRangeSchema = Joi.object({
  from: fieldSchemas.date,
  to: fieldSchemas.date
    .custom((to, helpers) =>
      to < helpers.state.ancestors[0].from ? helpers.error("date.min") : to
    )
    .messages({ "date.min": "administration:errors.date_range_reversed" }),
});
