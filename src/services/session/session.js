import { jwtDecode } from "jwt-decode";
import { createStore } from "zustand";

import { ApiError } from "../api/ApiError";
import { createBackoffTimer, createMutex } from "../concurrency";
import { credentialStorage, usesRefreshCookie } from "./credentialStorage";

const EXPIRY_MARGIN_MS = 30_000;

function createCredentials({ accessToken, refreshToken }) {
  const { sub, iat, exp } = jwtDecode(accessToken);
  // Counted from receipt, because the device's clock may be wrong.
  const expiresAt = Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
  return { userId: sub, accessToken, refreshToken, expiresAt };
}

/**
 * Holds the tokens of the signed-in user.
 *
 * @param {import("axios").AxiosInstance} client Sends no bearer token.
 */
export function createSession(client, connectivity) {
  const store = createStore(() => ({
    isRestored: false,
    userId: null,
    endReason: null,
  }));
  // Browser tabs share one rotating cookie, so they must use it in turn.
  const runExclusive = createMutex("session");
  const revocationTimer = createBackoffTimer(revokeWithRetry);
  let credentials = null;
  let pendingRefresh = null;

  function setCredentials(nextCredentials, endReason = null) {
    credentials = nextCredentials;
    const userId = credentials?.userId ?? null;
    store.setState({ isRestored: true, userId, endReason });
  }

  async function restoreCredentials() {
    // An unreadable key store leaves the user able to sign in again.
    setCredentials(await credentialStorage.load().catch(() => null));
  }

  async function saveTokens(tokens) {
    const nextCredentials = createCredentials(tokens);
    await credentialStorage.save(nextCredentials);
    setCredentials(nextCredentials);
  }

  async function refreshTokens() {
    if (!credentials) return;
    try {
      await saveTokens(
        await client.post("/auth/refresh", {
          refreshToken: credentials.refreshToken,
          useCookie: usesRefreshCookie,
        })
      );
    } catch (error) {
      if (error.status === 401) {
        setCredentials(null, "expired");
        await credentialStorage.clear();
      }
      throw error;
    }
  }

  /** Rejects while the server cannot be told that a session has ended. */
  function revokeEndedSession() {
    return runExclusive(async () => {
      const tokens = await credentialStorage.loadEnded().catch(() => null);
      if (!tokens) return;
      const { refreshToken } = tokens;
      try {
        await client.post("/auth/logout", { refreshToken });
      } catch (error) {
        if (error.isTransient) throw error;
      }
      await credentialStorage.clear();
    });
  }

  function revokeWithRetry() {
    revokeEndedSession().then(revocationTimer.reset, () =>
      revocationTimer.schedule()
    );
  }

  /** Never returns one user's token for a request that another user began. */
  function requireTokenOf(userId) {
    if (credentials?.userId !== userId) {
      throw new ApiError({ status: 401, code: "invalid_token" });
    }
    return credentials.accessToken;
  }

  function refreshOnce() {
    pendingRefresh ??= runExclusive(refreshTokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  const restoration = restoreCredentials();
  credentialStorage.onExternalChange?.(restoreCredentials);
  connectivity.subscribe(revokeWithRetry);
  revokeWithRetry();

  return {
    store,
    revokeEndedSession,

    /** Signs in with the response of register or login. */
    start: (tokens) => runExclusive(() => saveTokens(tokens)),

    /** Signs out on this device now, and on the server once it is reachable. */
    async end(endReason) {
      await runExclusive(() => {
        setCredentials(null, endReason);
        return credentialStorage.markEnded();
      });
      revokeWithRetry();
    },

    /** Resolves with an unexpired access token, or null when signed out. */
    async getAccessToken() {
      await restoration;
      if (!credentials) return null;
      const { userId, expiresAt = 0 } = credentials;
      if (expiresAt <= Date.now()) await refreshOnce();
      return requireTokenOf(userId);
    },

    /** Resolves with the successor of an access token that the server refused. */
    async replaceToken(refusedToken) {
      if (credentials?.accessToken === refusedToken) await refreshOnce();
      return requireTokenOf(jwtDecode(refusedToken).sub);
    },
  };
}
