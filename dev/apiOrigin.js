import Constants from "expo-constants";
import { Platform } from "react-native";

const API_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL, or the host that served the bundle. */
export function getApiOrigin() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const { hostname } =
    Platform.OS === "web"
      ? window.location
      : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
