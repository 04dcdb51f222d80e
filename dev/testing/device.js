import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

export function setIsOffline(isOffline) {
  return act(async () => NetInfo.setIsConnected(!isOffline));
}

export function setWindowWidth(width) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  return act(async () => Dimensions.set({ window: size, screen: size }));
}
