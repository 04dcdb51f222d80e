export { registerLocationTask } from "./liveUpdates";
export { createLocationService } from "./locationService";
