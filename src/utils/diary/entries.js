/** An entry is an interval of the diary that holds a `slot` or a `booking`. */

import { i18n } from "#locales";

import { countCalendarDays, formatTime, toLondonTime } from "../time";
import { getDatesInterval } from "./calendar";

export const HOURS_PER_DAY = 24;

export function compareByStart(first, second) {
  return Date.parse(first.start) - Date.parse(second.start);
}

export function filterOverlapping(intervals, { start, end }) {
  return intervals.filter(
    (interval) =>
      Date.parse(interval.start) < Date.parse(end) &&
      Date.parse(start) < Date.parse(interval.end)
  );
}

export function createDiaryEntries(slots, bookings) {
  return [
    ...slots.map((slot) => ({
      id: slot.id,
      start: slot.start,
      end: slot.end,
      slot,
    })),
    ...bookings.map((booking) => ({
      id: booking.id,
      start: booking.scheduledAt,
      end: booking.endsAt,
      booking,
    })),
  ].sort(compareByStart);
}

/** Returns the London wall-clock time of `instant`, from 0 to 1. */
export function getDayFraction(instant) {
  const time = toLondonTime(instant);
  return (time.hour() + time.minute() / 60) / HOURS_PER_DAY;
}

/** Returns the entries on `date`, each with the part of the day that it covers. */
export function getDayEntries(entries, date) {
  const day = getDatesInterval(date);
  return filterOverlapping(entries, day).map((entry) => {
    const startsEarlier = compareByStart(entry, day) < 0;
    const overrunMs = Date.parse(entry.end) - Date.parse(day.end);
    return {
      ...entry,
      startsEarlier,
      endsLater: overrunMs > 0,
      startFraction: startsEarlier ? 0 : getDayFraction(entry.start),
      endFraction: overrunMs >= 0 ? 1 : getDayFraction(entry.end),
    };
  });
}

export function getEntryTone({ slot }) {
  if (!slot) return "primary";
  if (slot.syncStatus)
    return slot.syncStatus === "failed" ? "danger" : "warning";
  return slot.isAvailableNow ? "success" : "accent";
}

/** "09:00–17:00" */
export function formatTimeSpan({ start, end }) {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** "Until 20:00" or "Until 02:00 tomorrow" */
export function formatAvailableUntil(end) {
  const key =
    countCalendarDays(Date.now(), end) > 0 ? "untilTomorrow" : "until";
  return i18n.t(`diary:availableNow.${key}`, { time: formatTime(end) });
}
