import AsyncStorage from "@react-native-async-storage/async-storage";

import { createMutex } from "../concurrency";

/** How often the schedule is checked while live updates are on. */
export const POLL_INTERVAL_MS = 60 * 1000;

// The server enforces the same interval.
const MIN_UPDATE_INTERVAL_MS = 5 * 60 * 1000;
// Stored, because the system can restart the app headless between two updates.
const SCHEDULE_KEY = "tercet.liveLocationSchedule";
// The user is signed out, or the server has no active slot with sharing on.
const TERMINAL_STATUSES = [401, 403, 409];

// iOS can run the task again while an update is still in flight.
const runExclusive = createMutex("live-location");

async function readSchedule() {
  const schedule = JSON.parse(await AsyncStorage.getItem(SCHEDULE_KEY));
  return { endsAtMs: 0, sentAtMs: 0, ...schedule };
}

async function updateSchedule(fields) {
  const schedule = { ...(await readSchedule()), ...fields };
  await AsyncStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
}

/** A restart during the same `slot` keeps the time of the last update. */
export async function startSchedule(slot) {
  const { slotId, sentAtMs } = await readSchedule();
  await updateSchedule({
    slotId: slot.id,
    endsAtMs: Date.parse(slot.end),
    sentAtMs: slot.id === slotId ? sentAtMs : 0,
  });
}

export function endSchedule() {
  return updateSchedule({ endsAtMs: 0 });
}

/**
 * Calls `sendUpdate` if an update is due, or `stopUpdates` if none will follow.
 * A failed update is tried again at the next poll.
 */
export function pollSchedule({ sendUpdate, stopUpdates }) {
  return runExclusive(async () => {
    const { endsAtMs, sentAtMs } = await readSchedule();
    if (Date.now() >= endsAtMs) {
      await stopUpdates();
      return;
    }
    if (Date.now() < sentAtMs + MIN_UPDATE_INTERVAL_MS) return;

    try {
      await sendUpdate();
      await updateSchedule({ sentAtMs: Date.now() });
    } catch (error) {
      if (TERMINAL_STATUSES.includes(error.status)) await stopUpdates();
    }
  });
}
