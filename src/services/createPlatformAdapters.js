import { createHttpTransport } from "./api/client";
import { updateLiveLocation } from "./api/diary";
import { createCrashReporter } from "./crashReports";
import { storedFiles } from "./files";
import { createLocationService, registerLocationTask } from "./location";
import { createSocketPushService } from "./push";
import { createSocket } from "./realtime";

/**
 * Returns the real adapters for `createServices`, for the server at `origin`.
 * It registers the background location task, so call it as the entry file loads.
 */
export function createPlatformAdapters(origin) {
  registerLocationTask(updateLiveLocation);
  const socket = createSocket(origin);
  return {
    crashReporter: createCrashReporter(),
    location: createLocationService(),
    push: createSocketPushService(socket),
    socket,
    storedFiles,
    transport: createHttpTransport(origin),
  };
}
