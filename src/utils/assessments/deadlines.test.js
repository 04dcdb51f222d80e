import { getDeadlineCountdown } from "./deadlines";

// The clocks go back at 01:00 UTC on 31 October 2027.
const HOLDING_PERIOD = {
  holdingStartedAt: "2027-10-30T21:00:00Z",
  deadlineAt: "2027-10-31T21:00:00Z",
};

test.each([
  ["2027-10-30T21:30:00Z", "23 h 30 min left", "accent"],
  ["2027-10-31T15:32:00Z", "5 h 28 min left", "warning"],
  ["2027-10-31T20:15:00Z", "45 min left", "danger"],
])("at %s the countdown shows %s", (now, label, tone) => {
  const countdown = getDeadlineCountdown(HOLDING_PERIOD, Date.parse(now));

  expect(countdown).toMatchObject({ label, tone, hasEnded: false });
});

test("the countdown has ended at the deadline", () => {
  const now = Date.parse(HOLDING_PERIOD.deadlineAt);

  expect(getDeadlineCountdown(HOLDING_PERIOD, now).hasEnded).toBe(true);
});
