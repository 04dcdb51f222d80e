// Browsers give no location to a closed page, so a timer replaces the task.

import { getCurrentPosition } from "./positions";
import {
  endSchedule,
  POLL_INTERVAL_MS,
  pollSchedule,
  startSchedule,
} from "./updateSchedule";

let runTask;
let pollTimer;

export async function startLiveUpdates({ slot }) {
  clearInterval(pollTimer);
  pollTimer = setInterval(runTask, POLL_INTERVAL_MS);
  await startSchedule(slot);
  await runTask();
}

export async function stopLiveUpdates() {
  clearInterval(pollTimer);
  await endSchedule();
}

export function registerLocationTask(sendPosition) {
  runTask = () =>
    pollSchedule({
      sendUpdate: async () => sendPosition(await getCurrentPosition()),
      stopUpdates: stopLiveUpdates,
    });
}
