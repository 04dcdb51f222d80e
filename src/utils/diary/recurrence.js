/**
 * The server's recurrence rules, repeated so that unsynced slots can be shown.
 * An interval is `{start, end}`, half-open, in ISO instants.
 */

import { addDays, DAY_MS, formatTime, toDateString, toInstant } from "../time";
import { DAYS_PER_WEEK, getIsoWeekday } from "./calendar";

export const MAX_WEEK_COUNT = 12;
export const MAX_SLOT_DURATION_MS = DAY_MS;

export function getDurationMs({ start, end }) {
  return Date.parse(end) - Date.parse(start);
}

/** Moves `template` by `dayCount` days, keeping its London wall-clock times. */
export function shiftInterval(template, dayCount) {
  if (dayCount === 0) return { start: template.start, end: template.end };
  const [start, end] = [template.start, template.end].map((instant) =>
    toInstant(addDays(toDateString(instant), dayCount), formatTime(instant))
  );
  // A nonexistent start time can move forward to or beyond the end time.
  const durationMs = getDurationMs(end > start ? { start, end } : template);
  const endMs = Date.parse(start) + Math.min(durationMs, MAX_SLOT_DURATION_MS);
  return { start, end: new Date(endMs).toISOString() };
}

/** Returns each occurrence's distance in days from `firstDate`. */
export function getOccurrenceOffsets(
  firstDate,
  weekCount = 1,
  weekdays = [getIsoWeekday(firstDate)]
) {
  return Array.from(
    { length: weekCount * DAYS_PER_WEEK },
    (_, index) => index
  ).filter((dayCount) =>
    weekdays.includes(getIsoWeekday(addDays(firstDate, dayCount)))
  );
}

export function expandRecurrence({ start, end, occurrenceCount, weekdays }) {
  return getOccurrenceOffsets(
    toDateString(start),
    occurrenceCount,
    weekdays
  ).map((dayCount) => shiftInterval({ start, end }, dayCount));
}
