/** Dates and times in Europe/London, whatever the device's time zone. */
import dayjs from "dayjs";
import isoWeek from "dayjs/plugin/isoWeek";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

import { i18n } from "#locales";

dayjs.extend(utc);
dayjs.extend(timezone);
dayjs.extend(isoWeek);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_TIME_PATTERN = /^20\d\d-\d\d-\d\d \d\d:\d\d$/;

/**
 * @param {import("dayjs").ConfigType} value An instant, or a London date or
 *   wall time without an offset. An ambiguous wall time resolves to the earlier
 *   instant, and a nonexistent one moves forward an hour.
 */
export function toLondonTime(value = Date.now()) {
  return dayjs.tz(value, "Europe/London");
}

/** Converts a London "YYYY-MM-DD" date and "HH:mm" time to an ISO instant. */
export function toInstant(date, time = "00:00") {
  return toLondonTime(`${date} ${time}`).toISOString();
}

/** Returns the instant of a form's `date` and `time`, or null while they are partial. */
export function parseInstant(date, time) {
  return WALL_TIME_PATTERN.test(`${date} ${time}`)
    ? toInstant(date, time)
    : null;
}

/** @returns {"repeated" | "skipped" | null} What a clock change does to `time` on `date`. */
export function findClockChange(date, time) {
  const instant = parseInstant(date, time);
  if (!instant) return null;
  if (formatTime(instant) !== time) return "skipped";
  return formatTime(Date.parse(instant) + HOUR_MS) === time ? "repeated" : null;
}

export function toDateString(value) {
  return toLondonTime(value).format("YYYY-MM-DD");
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

export function countCalendarDays(from, to) {
  return dayjs.utc(toDateString(to)).diff(dayjs.utc(toDateString(from)), "day");
}

/** "16:00" */
export function formatTime(value) {
  return toLondonTime(value).format("HH:mm");
}

/** "12 January 2027" */
export function formatLongDate(value) {
  return toLondonTime(value).format("D MMMM YYYY");
}

/** "12 Jan", with the year if it is not the year of `now`. */
export function formatDate(value, now = Date.now()) {
  const time = toLondonTime(value);
  const isCurrentYear = time.year() === toLondonTime(now).year();
  return time.format(isCurrentYear ? "D MMM" : "D MMM YYYY");
}

/** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan" */
export function formatDay(value, now = Date.now()) {
  const dayOffset = countCalendarDays(now, value);
  const name = { "-1": "yesterday", 0: "today", 1: "tomorrow" }[dayOffset];
  return name
    ? i18n.t(`time.${name}`)
    : `${toLondonTime(value).format("ddd")} ${formatDate(value, now)}`;
}

/** "Today 16:00" */
export function formatDayAndTime(value, now = Date.now()) {
  return `${formatDay(value, now)} ${formatTime(value)}`;
}

/** "5 h 28 min", rounded down to whole minutes. */
export function formatDuration(durationMs) {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return i18n.t("time.minutes", { minutes });
  if (minutes === 0) return i18n.t("time.hours", { hours });
  return i18n.t("time.hoursAndMinutes", { hours, minutes });
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago" */
export function formatAge(value, now = Date.now()) {
  const ageMs = dayjs(now).diff(value);
  if (ageMs < MINUTE_MS) return i18n.t("time.justNow");
  const duration =
    ageMs < DAY_MS
      ? formatDuration(ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS))
      : i18n.t("time.days", { count: Math.floor(ageMs / DAY_MS) });
  return i18n.t("time.ago", { duration });
}

i18n.services.formatter.add("longDate", (value) => formatLongDate(value));
i18n.services.formatter.add("dayAndTime", (value) => formatDayAndTime(value));
i18n.services.formatter.add("wholeMinutes", (seconds) =>
  formatDuration(Math.ceil(seconds / 60) * MINUTE_MS)
);
