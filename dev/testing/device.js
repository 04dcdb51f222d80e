import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { AppState, Dimensions, Linking } from "react-native";

export function setIsOffline(isOffline) {
  return act(async () => NetInfo.setIsConnected(!isOffline));
}

export function setWindowWidth(width) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  return act(async () => Dimensions.set({ window: size, screen: size }));
}

function emitToListeners({ addEventListener }, eventName, value) {
  const { calls, results } = addEventListener.mock;
  const isSubscribed = ([name], index) =>
    name === eventName && results[index].value.remove.mock.calls.length === 0;
  return act(async () =>
    calls.filter(isSubscribed).forEach(([, listener]) => listener(value))
  );
}

export function setAppState(appState) {
  return emitToListeners(AppState, "change", appState);
}

/** Opens a link to `path` in the running app. */
export function openLink(path) {
  return emitToListeners(Linking, "url", { url: `tercet://${path}` });
}
