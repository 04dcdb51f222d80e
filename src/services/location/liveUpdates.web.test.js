import { registerLocationTask, startLiveUpdates } from "./liveUpdates.web";

jest.mock("expo-location", () => ({
  getLastKnownPositionAsync: async () => ({
    coords: { latitude: 51.47, longitude: -0.09 },
  }),
}));

afterEach(() => jest.useRealTimers());

test("sends an update every five minutes until the slot ends", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-12T14:00:00Z") });
  const sendPosition = jest.fn();
  registerLocationTask(sendPosition);
  await startLiveUpdates({ slot: { id: "slot", end: "2027-01-12T15:00:00Z" } });

  await jest.advanceTimersByTimeAsync(90 * 60_000);

  expect(sendPosition).toHaveBeenCalledTimes(12);
  expect(jest.getTimerCount()).toBe(0);
});
