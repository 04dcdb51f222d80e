import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Settings of the device, which outlast a sign-out. */
export const usePreferencesStore = create(
  persist(() => ({ themePreference: "system", isAppLockEnabled: false }), {
    name: "tercet:preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // `useArePreferencesLoaded` hydrates the store behind the splash screen.
    skipHydration: true,
  })
);
