import AsyncStorage from "@react-native-async-storage/async-storage";

import { secureStorage } from "../storage/secureStorage";

const USER_ID_KEY = "tercet:userId";
const TOKENS_KEY = "tercet.tokens";

export const usesRefreshCookie = false;

/**
 * The iOS keychain outlives an uninstall and AsyncStorage does not, so the user
 * id is kept in AsyncStorage: a reinstalled app starts signed out. Tokens without
 * a user id belong to an ended session that the server has yet to revoke.
 */
export const credentialStorage = {
  async load() {
    const userId = await AsyncStorage.getItem(USER_ID_KEY);
    const tokens = userId && (await secureStorage.getItem(TOKENS_KEY));
    return tokens ? { userId, ...JSON.parse(tokens) } : null;
  },

  async save({ userId, ...tokens }) {
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    await AsyncStorage.setItem(USER_ID_KEY, userId);
  },

  markEnded: () => AsyncStorage.removeItem(USER_ID_KEY),

  async loadEnded() {
    if (await AsyncStorage.getItem(USER_ID_KEY)) return null;
    return JSON.parse(await secureStorage.getItem(TOKENS_KEY));
  },

  async clear() {
    await AsyncStorage.removeItem(USER_ID_KEY);
    await secureStorage.removeItem(TOKENS_KEY);
  },
};
