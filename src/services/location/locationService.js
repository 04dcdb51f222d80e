import * as Location from "expo-location";
import { Linking } from "react-native";

import {
  startBackgroundUpdates,
  stopBackgroundUpdates,
} from "./backgroundUpdates";
import { convertToPosition } from "./positions";

const MAX_POSITION_AGE_MS = 60 * 1000;
const POSITION_TIMEOUT_MS = 15 * 1000;

/** @typedef {"granted" | "denied" | "undetermined"} PermissionStatus */

/** @returns {Promise<PermissionStatus>} */
async function getPermission() {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** @returns {Promise<PermissionStatus>} */
async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).status;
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

async function getCurrentPosition() {
  const cachedLocation = await Location.getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
  });
  return convertToPosition(cachedLocation ?? (await requestLocation()));
}

/** Creates the adapter for the device's location. */
export function createLocationService() {
  return {
    getPermission,
    requestPermission,
    getCurrentPosition,
    startBackgroundUpdates,
    stopBackgroundUpdates,
    // Undefined in browsers, whose site settings a page cannot open.
    openSettings: Linking.openSettings?.bind(Linking),
  };
}
