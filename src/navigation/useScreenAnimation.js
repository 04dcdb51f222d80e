import { useReducedMotion } from "react-native-reanimated";

export function useScreenAnimation() {
  return useReducedMotion() ? "none" : "default";
}
