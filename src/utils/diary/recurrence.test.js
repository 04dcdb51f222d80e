import { expandRecurrence, shiftInterval } from "./recurrence";

function parseInterval(text) {
  const [start, end] = text
    .split("/")
    .map((instant) => new Date(instant).toISOString());
  return { start, end };
}

test("the twelfth weekly occurrence keeps its wall-clock time", () => {
  const template = parseInterval("2027-01-11T09:00Z/2027-01-11T17:00Z");

  const occurrences = expandRecurrence({ ...template, occurrenceCount: 12 });

  expect(occurrences[11]).toEqual(
    parseInterval("2027-03-29T09:00+01:00/2027-03-29T17:00+01:00")
  );
});

test("recurrence covers each chosen weekday from the start date", () => {
  const wednesday = parseInterval("2027-01-13T09:00Z/2027-01-13T17:00Z");

  const occurrences = expandRecurrence({
    ...wednesday,
    occurrenceCount: 2,
    weekdays: [5, 1],
  });

  expect(occurrences.map(({ start }) => new Date(start).getUTCDate())).toEqual([
    15, 18, 22, 25,
  ]);
});

test.each([
  [
    "25 hours are cut to 24",
    "2027-10-23T09:00+01:00/2027-10-24T09:00+01:00",
    "2027-10-30T09:00+01:00/2027-10-31T08:00Z",
  ],
  [
    "an ambiguous time is the earlier instant",
    "2027-10-24T01:30+01:00/2027-10-24T06:00+01:00",
    "2027-10-31T01:30+01:00/2027-10-31T06:00Z",
  ],
  [
    "a nonexistent time moves forward",
    "2027-03-21T01:30Z/2027-03-21T06:00Z",
    "2027-03-28T02:30+01:00/2027-03-28T06:00+01:00",
  ],
  [
    "a start that moves past the end keeps the duration",
    "2027-03-21T01:30Z/2027-03-21T02:00Z",
    "2027-03-28T02:30+01:00/2027-03-28T03:00+01:00",
  ],
])("across a clock change, %s", (_, template, expected) => {
  expect(shiftInterval(parseInterval(template), 7)).toEqual(
    parseInterval(expected)
  );
});
