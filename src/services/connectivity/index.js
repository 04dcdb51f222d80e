import NetInfo from "@react-native-community/netinfo";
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
  return store;
}
