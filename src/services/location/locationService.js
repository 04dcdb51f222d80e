import * as Location from "expo-location";
import { Linking } from "react-native";

import { startLiveUpdates, stopLiveUpdates } from "./liveUpdates";
import { getCurrentPosition } from "./positions";

/** @typedef {"granted" | "denied" | "undetermined"} PermissionStatus */

/** @returns {Promise<PermissionStatus>} */
async function getPermission() {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** @returns {Promise<PermissionStatus>} */
async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** Creates the adapter for the device's location. */
export function createLocationService() {
  return {
    getPermission,
    requestPermission,
    getCurrentPosition,
    startLiveUpdates,
    stopLiveUpdates,
    // Undefined in browsers, whose site settings a page cannot open.
    openSettings: Linking.openSettings?.bind(Linking),
  };
}
