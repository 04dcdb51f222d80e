import { apiClient } from "../client";

/** @param {import("../schema").components["schemas"]["LiveLocationRequest"]} position */
export function updateLiveLocation(position) {
  return apiClient.put("/me/location", position);
}
