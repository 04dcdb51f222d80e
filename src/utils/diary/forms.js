/** The schemas of the diary's forms, and conversions to and from their values. */

import Joi from "joi";

import { fieldSchemas, makeOptional, withMessage } from "../fieldSchemas";
import { addDays, formatTime, HOUR_MS, toDateString, toInstant } from "../time";
import { getDatesInterval, getIsoWeekday } from "./calendar";
import {
  getDurationMs,
  MAX_SLOT_DURATION_MS,
  MAX_WEEK_COUNT,
} from "./recurrence";

const DEFAULT_START_TIME = "09:00";
const DEFAULT_END_TIME = "17:00";
const SUGGESTED_HOUR_COUNTS = [2, 4, 8, 12];

export function isCompleteDate(date) {
  return !fieldSchemas.date.validate(date).error;
}

function isCompleteTime(time) {
  return !fieldSchemas.time.validate(time).error;
}

/** Returns null while a date or time is incomplete. */
function parseSlotInterval({ startDate, startTime, endDate, endTime }) {
  const isComplete =
    [startDate, endDate].every(isCompleteDate) &&
    [startTime, endTime].every(isCompleteTime);
  return isComplete
    ? {
        start: toInstant(startDate, startTime),
        end: toInstant(endDate, endTime),
      }
    : null;
}

function validateSlotEnd(endTime, helpers) {
  const interval = parseSlotInterval(helpers.state.ancestors[0]);
  if (!interval) return endTime;
  if (getDurationMs(interval) <= 0) {
    return helpers.error("slot.order");
  }
  if (getDurationMs(interval) > MAX_SLOT_DURATION_MS) {
    return helpers.error("slot.duration");
  }
  if (Date.parse(interval.end) <= Date.now()) {
    return helpers.error("slot.past");
  }
  return endTime;
}

export const slotSchema = Joi.object({
  startDate: fieldSchemas.date,
  startTime: fieldSchemas.time,
  endDate: fieldSchemas.date,
  endTime: fieldSchemas.time.custom(validateSlotEnd).messages({
    "slot.order": "diary:errors.slot_end_not_after_start",
    "slot.duration": "diary:errors.slot_too_long",
    "slot.past": "diary:validation.past",
  }),
  postcode: fieldSchemas.postcode,
  note: makeOptional(fieldSchemas.line),
  weekdays: Joi.when("isRecurring", {
    is: true,
    then: withMessage(Joi.array().min(1), "diary:validation.weekdays"),
  }),
});

/** Suggests working hours on `date` or, once those are over, the next ones. */
export function suggestSlotInterval(date, nowMs = Date.now()) {
  const today = toDateString(nowMs);
  return [date, today, addDays(today, 1)]
    .map((day) => ({
      start: toInstant(day, DEFAULT_START_TIME),
      end: toInstant(day, DEFAULT_END_TIME),
    }))
    .find(({ end }) => Date.parse(end) > nowMs);
}

/** Converts a slot, or the body of a request that writes one. */
export function toSlotFormValues({
  start,
  end,
  postcode,
  note,
  weekdays,
  occurrenceCount,
  scope,
}) {
  const startDate = toDateString(start);
  return {
    startDate,
    startTime: formatTime(start),
    endDate: toDateString(end),
    endTime: formatTime(end),
    postcode: postcode ?? "",
    note: note ?? "",
    isRecurring: Boolean(weekdays),
    weekdays: weekdays ?? [getIsoWeekday(startDate)],
    occurrenceCount: occurrenceCount ?? MAX_WEEK_COUNT,
    scope: scope ?? "this",
  };
}

export function toSlotBody(values) {
  const { postcode, note, isRecurring, weekdays, occurrenceCount } = values;
  return {
    ...parseSlotInterval(values),
    postcode,
    note,
    ...(isRecurring && { weekdays, occurrenceCount }),
  };
}

export const availableNowSchema = Joi.object({
  endTime: fieldSchemas.time,
  postcode: fieldSchemas.postcode,
});

/** Suggests whole hours at which an "Available now" slot could end. */
export function suggestEndTimes(nowMs) {
  return SUGGESTED_HOUR_COUNTS.map((hourCount) =>
    formatTime((Math.round(nowMs / HOUR_MS) + hourCount) * HOUR_MS)
  );
}

/** Returns the interval from `nowMs` to the next time that it is `endTime`. */
export function getAvailableNowInterval(endTime, nowMs = Date.now()) {
  const today = toDateString(nowMs);
  const endMs = [today, addDays(today, 1)]
    .map((date) => Date.parse(toInstant(date, endTime)))
    .find((candidateMs) => candidateMs > nowMs);
  return {
    start: new Date(nowMs).toISOString(),
    end: new Date(Math.min(endMs, nowMs + MAX_SLOT_DURATION_MS)).toISOString(),
  };
}

function validateLeaveEnd(endDate, helpers) {
  const { startDate } = helpers.state.ancestors[0];
  return endDate < startDate ? helpers.error("leave.order") : endDate;
}

export const leaveSchema = Joi.object({
  startDate: fieldSchemas.date,
  endDate: fieldSchemas.date
    .custom(validateLeaveEnd)
    .messages({ "leave.order": "diary:errors.leave_end_before_start" }),
});

/** Returns null while the dates are incomplete or out of order. */
export function parseLeaveInterval({ startDate, endDate }) {
  return leaveSchema.validate({ startDate, endDate }).error
    ? null
    : getDatesInterval(startDate, endDate);
}
