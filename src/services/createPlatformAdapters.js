import { createHttpTransport } from "./api/client";
import { createLocationService } from "./location";
import { createSocket } from "./realtime";

/** Returns the real adapters for `createServices`, for the server at `origin`. */
export function createPlatformAdapters(origin) {
  return {
    transport: createHttpTransport(origin),
    socket: createSocket(origin),
    location: createLocationService(),
  };
}
