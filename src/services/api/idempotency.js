import uuid from "react-native-uuid";

import { convertToApiError } from "./ApiError";

export const IDEMPOTENCY_HEADER = "Idempotency-Key";

// After this interval an identical write is a new action, not a retry.
const RETRY_WINDOW_MS = 10 * 60_000;

function needsIdempotencyKey({ method, url, headers, isReadOnly }) {
  return (
    method !== "get" &&
    !isReadOnly &&
    !url.startsWith("/auth/") &&
    !headers.has(IDEMPOTENCY_HEADER)
  );
}

/** Returns "/claims/1" for "/claims/1/submit". */
function getRecordPath(url) {
  return url.split("/", 3).join("/");
}

function isRetryOf(write, config) {
  return (
    write?.method === config.method &&
    write.url === config.url &&
    write.data === config.data &&
    Date.now() - write.sentAt < RETRY_WINDOW_MS
  );
}

/**
 * Wraps `adapter` so that each write has an Idempotency-Key. A write with an
 * unknown outcome keeps its key for an identical retry, unless another write
 * to the same record comes between them.
 */
export function withIdempotencyKey(adapter) {
  const unconfirmedWrites = new Map();

  return async (config) => {
    if (!needsIdempotencyKey(config)) return adapter(config);

    const { method, url, data } = config;
    const path = getRecordPath(url);
    const previousWrite = unconfirmedWrites.get(path);
    const key = isRetryOf(previousWrite, config)
      ? previousWrite.key
      : uuid.v4();
    unconfirmedWrites.set(path, { method, url, data, key, sentAt: Date.now() });
    config.headers.set(IDEMPOTENCY_HEADER, key);
    try {
      const response = await adapter(config);
      unconfirmedWrites.delete(path);
      return response;
    } catch (error) {
      if (!convertToApiError(error).isTransient) unconfirmedWrites.delete(path);
      throw error;
    }
  };
}
