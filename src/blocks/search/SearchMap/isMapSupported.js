import Constants from "expo-constants";
import { Platform } from "react-native";

/** Google Maps, which Android uses, crashes on mount without an API key. */
export function isMapSupported() {
  return (
    Platform.OS !== "android" ||
    Boolean(Constants.expoConfig?.extra?.hasGoogleMapsApiKey)
  );
}
