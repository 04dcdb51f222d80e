import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { convertToPosition, LOCATION_UPDATE_INTERVAL_MS } from "./positions";

const TASK_NAME = "tercet.liveLocation";
// Holds { endsAt, nextUpdateAt } in epoch milliseconds, for a headless start.
const SCHEDULE_KEY = "tercet.liveLocationSchedule";
// The user is signed out, or the server has no active slot with sharing on.
const TERMINAL_STATUSES = [401, 403, 409];

async function readSchedule() {
  return JSON.parse(await AsyncStorage.getItem(SCHEDULE_KEY));
}

function writeSchedule(endsAt) {
  const nextUpdateAt = Date.now() + LOCATION_UPDATE_INTERVAL_MS;
  return AsyncStorage.setItem(
    SCHEDULE_KEY,
    JSON.stringify({ endsAt, nextUpdateAt })
  );
}

/**
 * Keeps sending the position until `endsAt` while the app is in the background.
 * Call it in the foreground: the "while in use" permission is then sufficient.
 *
 * @param {{ endsAt: string, title: string, body: string }} options `title` and
 *   `body` are the text of Android's foreground service notification.
 */
export async function startBackgroundUpdates({ endsAt, title, body }) {
  await writeSchedule(Date.parse(endsAt));
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: LOCATION_UPDATE_INTERVAL_MS,
    deferredUpdatesInterval: LOCATION_UPDATE_INTERVAL_MS,
    // A stationary device must run the task too, so that it stops at endsAt.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });
}

export async function stopBackgroundUpdates() {
  await AsyncStorage.removeItem(SCHEDULE_KEY);
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Defines the background task. Call it synchronously from the entry file,
 * because no component mounts when the system starts the app headless.
 *
 * @param {(position: import("./positions").Position) => Promise<unknown>} sendPosition
 */
export function registerLocationTask(sendPosition) {
  TaskManager.defineTask(TASK_NAME, async ({ data }) => {
    const schedule = await readSchedule();
    if (!schedule || Date.now() >= schedule.endsAt) {
      await stopBackgroundUpdates();
      return;
    }
    const location = data?.locations?.at(-1);
    if (!location || Date.now() < schedule.nextUpdateAt) return;

    await writeSchedule(schedule.endsAt);
    try {
      await sendPosition(convertToPosition(location));
    } catch (error) {
      // After any other failure, the next update supersedes this one.
      if (TERMINAL_STATUSES.includes(error.status)) {
        await stopBackgroundUpdates();
      }
    }
  });
}
