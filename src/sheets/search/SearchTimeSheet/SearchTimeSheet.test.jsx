import { act, screen } from "@testing-library/react-native";

import { pressButton, renderScreen } from "#testing";
import { MINUTE_MS } from "#utils";

import { SearchTimeSheet } from "./SearchTimeSheet";

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse("2027-10-30T22:50:00Z") })
);

async function renderSheet(scheduledAt) {
  const onApply = jest.fn();
  await renderScreen(
    <SearchTimeSheet criteria={{ scheduledAt }} onApply={onApply} />
  );
  return onApply;
}

test("keeps searching for now when the fields are unchanged", async () => {
  const onApply = await renderSheet(null);
  await act(() => jest.advanceTimersByTime(2 * MINUTE_MS));

  await pressButton("Show doctors");

  expect(onApply).toHaveBeenCalledWith({ scheduledAt: null });
});

test("warns that a time has passed", async () => {
  await renderSheet("2027-10-30T01:00:00Z");

  expect(screen.getByText(/This time has passed/)).toBeOnTheScreen();
});

test("explains a time that happens twice", async () => {
  await renderSheet("2027-10-31T00:30:00Z");

  expect(screen.getByText(/01:30 happens twice/)).toBeOnTheScreen();
});
