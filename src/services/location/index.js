export { registerLocationTask } from "./liveUpdates";
export { createLocationService } from "./locationService";
export { LOCATION_UPDATE_INTERVAL_MS } from "./positions";
