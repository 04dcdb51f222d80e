import {
  apiClient,
  createApiClient,
  withAuthentication,
  withOfflineCheck,
} from "./api/client";
import { withIdempotencyKey } from "./api/idempotency";
import { createConnectivity } from "./connectivity";
import { createRealtime } from "./realtime";
import { createSession } from "./session/session";

/**
 * Builds the `services` of `<App>` and connects `apiClient`. An entry file
 * calls it outside React, so that a background task can use the API too.
 *
 * @param {object} adapters Any others are passed through to `useServices`.
 * @param {import("./api/client").Transport} adapters.transport
 * @param {import("socket.io-client").Socket} adapters.socket
 */
export function createServices({ transport, socket, ...otherAdapters }) {
  const connectivity = createConnectivity();
  const adapter = withOfflineCheck(transport.adapter, connectivity);
  const session = createSession(
    createApiClient({ ...transport, adapter }),
    connectivity
  );
  const realtime = createRealtime({ socket, session, connectivity });

  apiClient.defaults.baseURL = transport.baseURL;
  apiClient.defaults.adapter = withIdempotencyKey(
    withAuthentication(adapter, session)
  );

  return { ...otherAdapters, connectivity, realtime, session };
}
