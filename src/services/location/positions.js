/** The minimum interval between live location updates. The server enforces it. */
export const LOCATION_UPDATE_INTERVAL_MS = 5 * 60 * 1000;

/** @typedef {{ lat: number, lng: number }} Position */

/**
 * @param {import("expo-location").LocationObject} location
 * @returns {Position}
 */
export function convertToPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}
