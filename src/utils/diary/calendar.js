/** Calendar arithmetic on London "YYYY-MM-DD" dates. Weeks start on Monday. */

import dayjs from "dayjs";

import { addDays, formatDate, toInstant } from "../time";

export const DAYS_PER_WEEK = 7;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getIsoWeekday(date) {
  return dayjs.utc(date).isoWeekday();
}

/** @param {"week" | "month"} period */
export function addPeriods(date, count, period) {
  return dayjs.utc(date).add(count, period).format("YYYY-MM-DD");
}

export function getWeekDates(date) {
  return ISO_WEEKDAYS.map((weekday) =>
    addDays(date, weekday - getIsoWeekday(date))
  );
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthWeeks(date) {
  const firstDay = dayjs.utc(date).startOf("month");
  const dayCount = firstDay.isoWeekday() - 1 + firstDay.daysInMonth();
  return Array.from(
    { length: Math.ceil(dayCount / DAYS_PER_WEEK) },
    (_, index) => getWeekDates(addPeriods(firstDay, index, "week"))
  );
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate`. */
export function getDatesInterval(firstDate, lastDate = firstDate) {
  return { start: toInstant(firstDate), end: toInstant(addDays(lastDate, 1)) };
}

export function isSameMonth(date, otherDate) {
  return dayjs.utc(date).isSame(dayjs.utc(otherDate), "month");
}

/** "11–17 Jan" or "29 Mar–4 Apr" */
export function formatDateSpan(firstDate, lastDate) {
  if (firstDate === lastDate) return formatDate(lastDate);
  const format = isSameMonth(firstDate, lastDate) ? "D" : "D MMM";
  return `${dayjs.utc(firstDate).format(format)}–${formatDate(lastDate)}`;
}

/** "11–17 Jan" for a week, "Jan 2027" for a month. */
export function formatCalendarPeriod(date, period) {
  if (period === "month") return dayjs.utc(date).format("MMM YYYY");
  const dates = getWeekDates(date);
  return formatDateSpan(dates[0], dates.at(-1));
}

/** "Tuesday 12 January" */
export function formatWeekdayAndDate(date) {
  return dayjs.utc(date).format("dddd D MMMM");
}
