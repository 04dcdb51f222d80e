import NetInfo from "@react-native-community/netinfo";
import { AppState, Platform } from "react-native";
import { createStore } from "zustand";

/** Creates a store of `{isOffline}` that follows NetInfo. */
export function createConnectivity() {
  const store = createStore(() => ({ isOffline: false }));
  // The default reachability probe contacts a third party, which hospital
  // networks may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOffline: isConnected === false })
  );
  // iOS reports no network change that happened in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") NetInfo.refresh();
  });
  if (Platform.OS === "web") {
    // In Chromium, NetInfo follows only `navigator.connection`, whose change
    // event is not guaranteed to accompany these.
    window.addEventListener("online", NetInfo.refresh);
    window.addEventListener("offline", NetInfo.refresh);
  }
  return store;
}
