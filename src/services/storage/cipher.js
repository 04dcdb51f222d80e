import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from "expo-crypto";

import { createMutex } from "../concurrency";
import { secureStorage } from "./secureStorage";

/** AES-256-GCM under a key of the user's own, held in expo-secure-store. */
export function createCipher(userId) {
  const keyName = `tercet.storageKey.${userId}`;
  const runExclusive = createMutex(keyName);
  let cachedKey;

  async function loadOrGenerateKey() {
    const encodedKey = await secureStorage.getItem(keyName);
    if (encodedKey) return AESEncryptionKey.import(encodedKey, "base64");
    const key = await AESEncryptionKey.generate();
    await secureStorage.setItem(keyName, await key.encoded("base64"));
    return key;
  }

  function getKey() {
    return runExclusive(async () => (cachedKey ??= await loadOrGenerateKey()));
  }

  return {
    async encrypt(text) {
      const bytes = new TextEncoder().encode(text);
      const sealedData = await aesEncryptAsync(bytes, await getKey());
      return sealedData.combined("base64");
    },

    /** Resolves with null for another key's data, as in a restored backup. */
    async decrypt(ciphertext) {
      const key = await getKey();
      try {
        const sealedData = AESSealedData.fromCombined(ciphertext);
        return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
      } catch {
        return null;
      }
    },

    deleteKey: () => secureStorage.removeItem(keyName),
  };
}
