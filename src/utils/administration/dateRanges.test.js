import { dateRangeSchema, getPresetDateRange } from "./dateRanges";

test.each([
  ["last7Days", "2027-01-03", "2026-12-28", "2027-01-03"],
  ["last12Months", "2027-01-31", "2026-02-01", "2027-01-31"],
  ["financialYear", "2027-03-31", "2026-04-01", "2027-03-31"],
  ["financialYear", "2027-04-01", "2027-04-01", "2027-04-01"],
  ["previousFinancialYear", "2027-01-12", "2025-04-01", "2026-03-31"],
])("%s on %s runs from %s to %s", (preset, today, from, to) => {
  expect(getPresetDateRange(preset, today)).toEqual({ preset, from, to });
});

test("an end before the start is refused", () => {
  const { error } = dateRangeSchema.validate({
    from: "2027-01-12",
    to: "2027-01-11",
  });

  expect(error.message).toBe("administration:errors.date_range_reversed");
});
