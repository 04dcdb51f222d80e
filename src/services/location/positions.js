import * as Location from "expo-location";

const MAX_POSITION_AGE_MS = 60 * 1000;
const POSITION_TIMEOUT_MS = 15 * 1000;

/** @typedef {{ lat: number, lng: number }} Position */

/**
 * @param {import("expo-location").LocationObject} location
 * @returns {Position}
 */
export function convertToPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** expo-location has no timeout, and a fix may never arrive indoors. */
function requestLocation() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Read only by browsers, where expo-location defaults to Infinity.
      maximumAge: MAX_POSITION_AGE_MS,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentPosition() {
  const cachedLocation = await Location.getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
  });
  return convertToPosition(cachedLocation ?? (await requestLocation()));
}
