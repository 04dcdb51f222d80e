import { createHttpTransport } from "./api/client";
import { updateLiveLocation } from "./api/diary";
import { storedFiles } from "./files";
import { createLocationService, registerLocationTask } from "./location";
import { createSocket } from "./realtime";

/**
 * Returns the real adapters for `createServices`, for the server at `origin`.
 * It registers the background location task, so call it as the entry file loads.
 */
export function createPlatformAdapters(origin) {
  registerLocationTask(updateLiveLocation);
  return {
    transport: createHttpTransport(origin),
    socket: createSocket(origin),
    location: createLocationService(),
    storedFiles,
  };
}
