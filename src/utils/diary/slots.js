/**
 * Rules on a diary's `slots`, which are sorted by start. A prediction is what a
 * write will change, and is shown until that write has synced.
 */

import { countCalendarDays, DAY_MS } from "../time";
import { DAYS_PER_WEEK } from "./calendar";
import { compareByStart, filterOverlapping } from "./entries";
import { MAX_WEEK_COUNT, shiftInterval } from "./recurrence";

const SERIES_NOTICE_PERIOD_MS = 7 * DAY_MS;

export function getSeries(slots, { recurrenceGroupId }) {
  return slots.filter((slot) => slot.recurrenceGroupId === recurrenceGroupId);
}

/** Returns `target`, then the later slots that `scope` includes. */
export function getSlotsInScope(slots, target, scope) {
  if (scope !== "thisAndLater") return [target];
  const laterSlots = getSeries(slots, target).filter(
    (slot) => compareByStart(slot, target) > 0
  );
  return [target, ...laterSlots];
}

export function predictEditedSlots(
  slots,
  target,
  { scope, start, end, postcode, note }
) {
  const isMoved =
    Date.parse(start) !== Date.parse(target.start) ||
    Date.parse(end) !== Date.parse(target.end);
  return getSlotsInScope(slots, target, scope).map((slot) => ({
    id: slot.id,
    postcode,
    note,
    ...(isMoved
      ? shiftInterval(
          { start, end },
          countCalendarDays(target.start, slot.start)
        )
      : { start: slot.start, end: slot.end }),
  }));
}

/** A slot that crosses a boundary of `leave` is shortened; the rest are cleared. */
export function predictClearedSlots(slots, leave) {
  return filterOverlapping(slots, leave).map((slot) => {
    if (compareByStart(slot, leave) < 0)
      return { id: slot.id, end: leave.start };
    return Date.parse(slot.end) > Date.parse(leave.end) && !slot.isAvailableNow
      ? { id: slot.id, start: leave.end }
      : { id: slot.id, isCleared: true };
  });
}

/** Repeats the last seven days of `series`. The server skips occupied times. */
export function predictExtendedSlots(series) {
  const lastWeek = series.filter(
    ({ start }) => countCalendarDays(start, series.at(-1).start) < DAYS_PER_WEEK
  );
  return Array.from({ length: MAX_WEEK_COUNT }, (_, weekIndex) =>
    lastWeek.map(({ start, end, postcode, note, recurrenceGroupId }) => ({
      ...shiftInterval({ start, end }, (weekIndex + 1) * DAYS_PER_WEEK),
      postcode,
      note,
      recurrenceGroupId,
    }))
  ).flat();
}

/** Returns the last slot of each weekly series that is about to end. */
export function findEndingSeries(slots, nowMs) {
  return slots.filter((slot) => {
    const remainingMs = Date.parse(slot.start) - nowMs;
    if (
      !slot.recurrenceGroupId ||
      Date.parse(slot.end) <= nowMs ||
      remainingMs > SERIES_NOTICE_PERIOD_MS
    ) {
      return false;
    }
    const series = getSeries(slots, slot);
    return (
      slot === series.at(-1) &&
      countCalendarDays(series[0].start, slot.start) >= DAYS_PER_WEEK
    );
  });
}

/** Ignores a slot that the server refused, because AMHPs cannot find it. */
export function findAvailableNowSlot(slots, nowMs) {
  return slots.findLast(
    ({ isAvailableNow, end, syncStatus, version }) =>
      isAvailableNow &&
      nowMs < Date.parse(end) &&
      (version || syncStatus === "pending")
  );
}
