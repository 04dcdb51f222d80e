// The centre of SE5 8AZ.
const DEFAULT_POSITION = { lat: 51.4688, lng: -0.0915 };

/**
 * Creates a location service for tests.
 *
 * @param {object} [options]
 * @param {string} [options.permission] The status before any request.
 * @param {string} [options.requestedPermission] The status after a request.
 * @param {?object} [options.position] Null makes `getCurrentPosition` fail.
 */
export function createFakeLocationService({
  permission = "undetermined",
  requestedPermission = permission === "denied" ? "denied" : "granted",
  position = DEFAULT_POSITION,
} = {}) {
  const service = {
    permission,
    liveUpdatesEndAt: null,
    isSettingsOpen: false,
    getPermission: async () => service.permission,
    async requestPermission() {
      service.permission = requestedPermission;
      return service.permission;
    },
    async getCurrentPosition() {
      if (!position) throw new Error("No position is available");
      return position;
    },
    async startLiveUpdates({ slot }) {
      service.liveUpdatesEndAt = slot.end;
    },
    async stopLiveUpdates() {
      service.liveUpdatesEndAt = null;
    },
    async openSettings() {
      service.isSettingsOpen = true;
    },
  };
  return service;
}
