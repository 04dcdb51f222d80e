import AsyncStorage from "@react-native-async-storage/async-storage";

/** How often the schedule is checked while live updates are on. */
export const POLL_INTERVAL_MS = 60 * 1000;

// The server enforces the same interval.
const MIN_UPDATE_INTERVAL_MS = 5 * 60 * 1000;
// Stored, because the system can restart the app headless between two updates.
const SCHEDULE_KEY = "tercet.liveLocationSchedule";
// The user is signed out, or the server has no active slot with sharing on.
const TERMINAL_STATUSES = [401, 403, 409];

async function readSchedule() {
  return JSON.parse(await AsyncStorage.getItem(SCHEDULE_KEY));
}

async function updateSchedule(fields) {
  const schedule = { ...(await readSchedule()), ...fields };
  await AsyncStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
}

/** Keeps the time of the last update, so that a restart sends no early one. */
export function scheduleUpdatesUntil(endsAt) {
  return updateSchedule({ endsAtMs: Date.parse(endsAt) });
}

export function clearSchedule() {
  return AsyncStorage.removeItem(SCHEDULE_KEY);
}

/**
 * Calls `sendUpdate` if an update is due, or `stopUpdates` if none will follow.
 * A failed update is tried again at the next poll.
 */
export async function pollSchedule({ sendUpdate, stopUpdates }) {
  const { endsAtMs = 0, sentAtMs = 0 } = (await readSchedule()) ?? {};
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
}
