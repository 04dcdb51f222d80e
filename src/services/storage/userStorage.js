import AsyncStorage from "@react-native-async-storage/async-storage";

import { createMutex } from "../concurrency";
import { createCipher } from "./cipher";
import { subscribeToKey } from "./subscribeToKey";

// Part of each key, so that one format never reads or overwrites another.
const FORMAT_VERSION = 1;

/** Creates one user's encrypted part of AsyncStorage. */
export function createUserStorage(userId) {
  const keyPrefix = `tercet:user:${userId}:`;
  const getKey = (name) => `${keyPrefix}v${FORMAT_VERSION}:${name}`;
  const cipher = createCipher(userId);
  const runExclusive = createMutex(`storage:${userId}`);
  let isDestroyed = false;

  return {
    async getItem(name) {
      const ciphertext = await AsyncStorage.getItem(getKey(name));
      return ciphertext === null ? null : cipher.decrypt(ciphertext);
    },

    setItem: (name, text) =>
      runExclusive(async () => {
        if (isDestroyed) return;
        await AsyncStorage.setItem(getKey(name), await cipher.encrypt(text));
      }),

    removeItem: (name) => AsyncStorage.removeItem(getKey(name)),

    onExternalChange: (name, listener) =>
      subscribeToKey(getKey(name), listener),

    /** Deletes the data and its key, and ignores writes that arrive later. */
    destroy: () =>
      runExclusive(async () => {
        isDestroyed = true;
        const keys = await AsyncStorage.getAllKeys();
        await AsyncStorage.multiRemove(
          keys.filter((key) => key.startsWith(keyPrefix))
        );
        await cipher.deleteKey();
      }),
  };
}
