import { subscribeToKey } from "../storage/subscribeToKey";

const USER_ID_KEY = "tercet:userId";
const REVOCATION_KEY = "tercet:isRevocationPending";

export const usesRefreshCookie = true;

/**
 * Stores only who is signed in. The refresh token is an HttpOnly cookie, and
 * the access token stays in memory.
 */
export const credentialStorage = {
  async load() {
    const userId = localStorage.getItem(USER_ID_KEY);
    return userId ? { userId } : null;
  },

  async save({ userId }) {
    localStorage.removeItem(REVOCATION_KEY);
    localStorage.setItem(USER_ID_KEY, userId);
  },

  async markEnded() {
    localStorage.removeItem(USER_ID_KEY);
    localStorage.setItem(REVOCATION_KEY, "true");
  },

  loadEnded: async () => (localStorage.getItem(REVOCATION_KEY) ? {} : null),

  async clear() {
    localStorage.removeItem(USER_ID_KEY);
    localStorage.removeItem(REVOCATION_KEY);
  },

  /** Calls `listener` when another tab signs in or out. */
  onExternalChange: (listener) => subscribeToKey(USER_ID_KEY, listener),
};
