import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import * as stores from "../../src/stores";
import { setWindowWidth } from "./device";
import { netInfo } from "./nativeModules/netInfo";
import { secureStore } from "./nativeModules/secureStore";

const PHONE_WIDTH = 390;

// Modules load lazily, so the first query of a file also waits for them.
configure({ asyncUtilTimeout: 10_000 });

// A microtask delivers query results inside the `act` scope that caused them.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

// Garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  netInfo.reset();
  secureStore.reset();
  for (const store of Object.values(stores)) {
    store.setState(store.getInitialState());
  }
  await AsyncStorage.clear();
  await setWindowWidth(PHONE_WIDTH);
});
