import {
  findClockChange,
  formatAge,
  formatDayAndTime,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from "./time";

const NOW = "2027-06-30T22:30:00Z";

test.each([
  ["a winter time", "2027-01-12", "09:00", "2027-01-12T09:00:00.000Z"],
  ["a summer time", "2027-07-01", "00:30", "2027-06-30T23:30:00.000Z"],
  ["an ambiguous time", "2027-10-31", "01:30", "2027-10-31T00:30:00.000Z"],
  ["a nonexistent time", "2027-03-28", "01:30", "2027-03-28T01:30:00.000Z"],
])("toInstant resolves %s", (_, date, time, expected) => {
  expect(toInstant(date, time)).toBe(expected);
});

test.each([
  ["2027-10-31", "00:59", null],
  ["2027-10-31", "01:00", "repeated"],
  ["2027-10-31", "02:00", null],
  ["2027-03-28", "01:59", "skipped"],
  ["2027-03-28", "02:00", null],
  ["0002-03-28", "01:30", null],
  ["2027-03-28", "", null],
])("findClockChange reports %s %s as %s", (date, time, expected) => {
  expect(findClockChange(date, time)).toBe(expected);
});

test.each([
  ["2027-06-30T22:59:00Z", "Today 23:59"],
  ["2027-06-30T23:00:00.123456Z", "Tomorrow 00:00"],
  ["2027-06-29T08:00:00Z", "Yesterday 09:00"],
  ["2027-01-12T16:00:00Z", "Tue 12 Jan 16:00"],
  ["2026-12-31T16:00:00Z", "Thu 31 Dec 2026 16:00"],
])("formatDayAndTime shows %s in London as %s", (instant, expected) => {
  expect(formatDayAndTime(instant, NOW)).toBe(expected);
});

test.each([
  [26 * MINUTE_MS, "26 min"],
  [2 * HOUR_MS, "2 h"],
  [5 * HOUR_MS + 28.9 * MINUTE_MS, "5 h 28 min"],
])("formatDuration shows %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ["2027-06-30T22:29:30Z", "just now"],
  ["2027-06-30T22:25:00Z", "5 min ago"],
  ["2027-06-30T19:10:00Z", "3 h ago"],
  ["2027-06-28T20:00:00Z", "2 days ago"],
])("formatAge shows %s as %s", (instant, expected) => {
  expect(formatAge(instant, NOW)).toBe(expected);
});
