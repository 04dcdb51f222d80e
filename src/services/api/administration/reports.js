import { apiClient } from "../client";

/** @returns {Promise<import("../schema").components["schemas"]["Reports"]>} */
export function getReports(params) {
  return apiClient.get("/reports", { params });
}
