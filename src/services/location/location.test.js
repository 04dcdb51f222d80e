import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import {
  registerLocationTask,
  startLiveUpdates,
  stopLiveUpdates,
} from "./liveUpdates";
import { createLocationService } from "./locationService";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 51.47, longitude: -0.09 } };
const POSITION = { lat: 51.47, lng: -0.09 };
const OPTIONS = {
  slot: { id: "slot", end: "2027-01-12T15:00:00Z" },
  title: "Sharing",
  body: "Until 15:00",
};

const sendPosition = jest.fn();
const advanceMinutes = (minutes) =>
  jest.advanceTimersByTimeAsync(minutes * 60_000);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-12T14:00:00Z") });
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);
});

afterEach(() => jest.useRealTimers());

describe("location service", () => {
  const service = createLocationService();

  test("reports a refused permission", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
    });

    await expect(service.requestPermission()).resolves.toBe("denied");
  });

  test("uses a recent position without a new fix", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(LOCATION);

    await expect(service.getCurrentPosition()).resolves.toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test("times out when no fix arrives", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = Promise.all([
      service.getCurrentPosition(),
      advanceMinutes(1),
    ]);

    await expect(result).rejects.toThrow("No position within 15000 ms");
  });
});

describe("background task", () => {
  const runTask = (body = { data: { locations: [LOCATION] } }) =>
    TaskManager.defineTask.mock.lastCall[1](body);

  beforeEach(async () => {
    registerLocationTask(sendPosition);
    await startLiveUpdates(OPTIONS);
  });

  test("starts as a visible foreground service", () => {
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TaskManager.defineTask.mock.lastCall[0],
      expect.objectContaining({
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: "Sharing",
          notificationBody: "Until 15:00",
        },
      })
    );
  });

  test.each([
    [4, 1],
    [5, 2],
  ])(
    "after a restart %i minutes later, has sent %i updates",
    async (minutes, updateCount) => {
      await runTask();
      await stopLiveUpdates();
      await advanceMinutes(minutes);
      await startLiveUpdates(OPTIONS);

      await runTask();

      expect(sendPosition.mock.calls).toEqual(
        Array(updateCount).fill([POSITION])
      );
    }
  );

  test("sends one update for concurrent runs", async () => {
    await Promise.all([runTask(), runTask()]);

    expect(sendPosition).toHaveBeenCalledTimes(1);
  });

  test("stops by itself at the end of the slot", async () => {
    await advanceMinutes(60);

    await runTask();

    expect(sendPosition).not.toHaveBeenCalled();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  test.each([
    [409, 1],
    [401, 1],
    [429, 0],
    [0, 0],
  ])("after status %i, stops %i times", async (status, stopCount) => {
    sendPosition.mockRejectedValueOnce({ status });

    await runTask();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
  });

  test("sends nothing when the system reports an error", async () => {
    await runTask({ data: null, error: { message: "Location unknown" } });

    expect(sendPosition).not.toHaveBeenCalled();
  });
});
