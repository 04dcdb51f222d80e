import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_AuditEntrySummary_"]>} */
export function listAuditEntries(params) {
  return apiClient.get("/audit-entries", { params });
}
