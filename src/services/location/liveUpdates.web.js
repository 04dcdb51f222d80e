// Browsers give no location to a closed page, so a timer replaces the task.

import { getCurrentPosition } from "./positions";
import {
  clearSchedule,
  POLL_INTERVAL_MS,
  pollSchedule,
  scheduleUpdatesUntil,
} from "./updateSchedule";

let runTask;
let pollTimer;

export async function startLiveUpdates({ endsAt }) {
  clearInterval(pollTimer);
  pollTimer = setInterval(runTask, POLL_INTERVAL_MS);
  await scheduleUpdatesUntil(endsAt);
  await runTask();
}

export async function stopLiveUpdates() {
  clearInterval(pollTimer);
  await clearSchedule();
}

export function registerLocationTask(sendPosition) {
  runTask = () =>
    pollSchedule({
      sendUpdate: async () => sendPosition(await getCurrentPosition()),
      stopUpdates: stopLiveUpdates,
    });
}
