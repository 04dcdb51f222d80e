import { create as createAxios, getAdapter } from "axios";

import { ApiError, convertToApiError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} Transport
 * @property {string} baseURL
 * @property {import("axios").AxiosAdapter} adapter
 */

/** @returns {Transport} */
export function createHttpTransport(origin) {
  return { baseURL: `${origin}/api`, adapter: getAdapter("xhr") };
}

/**
 * Creates an axios instance that resolves with the response body and rejects
 * with an ApiError.
 *
 * @param {Transport} [transport]
 */
export function createApiClient(transport) {
  const client = createAxios({
    ...transport,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: true,
    // FastAPI reads a list as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(convertToApiError(error))
  );
  return client;
}

/** The client of the resource modules. `createServices` sets its transport. */
export const apiClient = createApiClient();

/** Wraps `adapter` so that it rejects at once while the device is offline. */
export function withOfflineCheck(adapter, connectivity) {
  return async (config) => {
    if (connectivity.getState().isOffline) {
      throw new ApiError({ code: "offline" });
    }
    return adapter(config);
  };
}

/** Wraps `adapter` with the bearer token, and one refresh after a 401. */
export function withAuthentication(adapter, session) {
  function sendWithToken(config, accessToken) {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return adapter(config);
  }

  return async (config) => {
    const accessToken = await session.getAccessToken();
    if (!accessToken) {
      // A sign-in overwrites the token that is needed to revoke the last session.
      await session.revokeEndedSession();
      return adapter(config);
    }
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (error.response?.status !== 401) throw error;
      return sendWithToken(config, await session.replaceToken(accessToken));
    }
  };
}
