import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";

import * as stores from "../../src/stores";
import { ignoreAnimationActWarnings } from "./animationWarnings";
import { setWindowWidth } from "./device";
import { netInfo } from "./nativeModules/netInfo";
import { secureStore } from "./nativeModules/secureStore";
import { trackTimers } from "./timers";

const PHONE_WIDTH = 390;

// Modules load lazily, so the first query of a file also waits for them.
configure({ asyncUtilTimeout: 10_000 });

// A microtask delivers query results inside the `act` scope that caused them.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

ignoreAnimationActWarnings();

const cancelPendingTimers = trackTimers();

beforeEach(async () => {
  netInfo.reset();
  secureStore.reset();
  for (const store of Object.values(stores)) {
    store.setState(store.getInitialState());
  }
  await AsyncStorage.clear();
  await setWindowWidth(PHONE_WIDTH);
});

afterEach(async () => {
  await cleanup();
  cancelPendingTimers();
});
