const USER_ID_KEY = "tercet:userId";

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

  save: async ({ userId }) => localStorage.setItem(USER_ID_KEY, userId),

  clear: async () => localStorage.removeItem(USER_ID_KEY),

  /** Calls `listener` when another tab signs in or out. */
  onExternalChange(listener) {
    window.addEventListener("storage", ({ key }) => {
      if (key === USER_ID_KEY) listener();
    });
  },
};
