/** An entry is an interval of the diary with a `slot`, a `booking` or `leave`. */

import { i18n } from "#locales";

import {
  addDays,
  countCalendarDays,
  formatTime,
  toDateString,
  toLondonTime,
} from "../time";
import { formatDateSpan, getDatesInterval } from "./calendar";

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

export function createDiaryEntries(leavePeriods, slots, bookings) {
  return [
    ...leavePeriods.map((leave) => ({ ...leave, leave })),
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

export function getEntryTone({ slot, leave }) {
  const syncStatus = (slot ?? leave)?.syncStatus;
  if (syncStatus) return syncStatus === "failed" ? "danger" : "warning";
  if (!slot) return leave ? "neutral" : "primary";
  return slot.isAvailableNow ? "success" : "accent";
}

/** "09:00–17:00" */
export function formatTimeSpan({ start, end }) {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** "09:00–17:00" or "Leave" */
export function formatEntryLabel(entry) {
  return entry.leave ? i18n.t("diary:leave.label") : formatTimeSpan(entry);
}

/** "11–17 Jan" */
export function formatLeaveDates({ start, end }) {
  return formatDateSpan(toDateString(start), addDays(toDateString(end), -1));
}

/** "Until 20:00" or "Until 02:00 tomorrow" */
export function formatAvailableUntil(end) {
  const key =
    countCalendarDays(Date.now(), end) > 0 ? "untilTomorrow" : "until";
  return i18n.t(`diary:availableNow.${key}`, { time: formatTime(end) });
}
