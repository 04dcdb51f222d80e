import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { convertToPosition } from "./positions";
import {
  endSchedule,
  POLL_INTERVAL_MS,
  pollSchedule,
  startSchedule,
} from "./updateSchedule";

const TASK_NAME = "tercet.liveLocation";

/**
 * Sends the position until `slot` ends, in the foreground and the background.
 * Call it in the foreground: the "while in use" permission is then sufficient.
 *
 * @param {{ slot: object, title: string, body: string }} options `title` and
 *   `body` are the text of Android's foreground service notification.
 */
export async function startLiveUpdates({ slot, title, body }) {
  await startSchedule(slot);
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: POLL_INTERVAL_MS,
    deferredUpdatesInterval: POLL_INTERVAL_MS,
    // A stationary device must run the task too, so that it stops on time.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });
}

export async function stopLiveUpdates() {
  await endSchedule();
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Defines the task. Call it synchronously from the entry file, because no
 * component mounts when the system starts the app headless.
 *
 * @param {(position: import("./positions").Position) => Promise<unknown>} sendPosition
 */
export function registerLocationTask(sendPosition) {
  TaskManager.defineTask(TASK_NAME, ({ data, error }) =>
    pollSchedule({
      sendUpdate() {
        if (error) throw new Error(error.message);
        return sendPosition(convertToPosition(data.locations.at(-1)));
      },
      stopUpdates: stopLiveUpdates,
    })
  );
}
