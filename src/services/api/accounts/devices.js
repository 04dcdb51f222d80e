import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_SignedInDevice_"]>} */
export const listDevices = (params) => apiClient.get("/me/devices", { params });

export const revokeDevice = (deviceId) =>
  apiClient.delete(`/me/devices/${deviceId}`);

export const revokeOtherDevices = () => apiClient.delete("/me/devices");
