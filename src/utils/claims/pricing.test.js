import {
  calculateMileagePence,
  findEffectiveRates,
  parseMiles,
} from "./pricing";

// The server's calculate_mileage_pence is tested against the same definition.
test.each([25, 45, 59])(
  "mileage at %ip rounds half up for every distance from 0.0 to 500.0",
  (ratePence) => {
    const distances = Array.from({ length: 5001 }, (_, tenths) => tenths);

    const amounts = distances.map((tenths) =>
      calculateMileagePence(parseMiles((tenths / 10).toFixed(1)), ratePence)
    );

    expect(amounts).toEqual(
      distances.map((tenths) => Math.round((tenths * ratePence) / 10))
    );
  }
);

test.each([
  [12.5, 563],
  [0.7, 32],
])("%d miles at 45p are %ip", (miles, expected) => {
  expect(calculateMileagePence(miles, 45)).toBe(expected);
});

test.each([
  [" 12 ", 12],
  ["12,5", 12.5],
  ["12.50", 12.5],
  [".7", 0.7],
  ["12 Miles", 12],
  ["500.1", null],
  ["12.34", null],
  ["1,000", null],
  ["-1", null],
  [".", null],
  ["miles", null],
])("parseMiles reads %j as %j", (text, expected) => {
  expect(parseMiles(text)).toBe(expected);
});

test.each([
  ["2025-01-01T12:00:00Z", "2026-04-01"],
  ["2026-06-30T22:59:00Z", "2026-04-01"],
  ["2026-06-30T23:00:00Z", "2026-07-01"],
])(
  "an assessment at %s uses the rates from %s",
  (assessedAt, effectiveFrom) => {
    const schedules = [
      { effectiveFrom: "2026-07-01" },
      { effectiveFrom: "2026-04-01" },
    ];

    expect(findEffectiveRates(schedules, assessedAt)).toEqual({
      effectiveFrom,
    });
  }
);
