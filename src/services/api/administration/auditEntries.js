import { downloadFile } from "../../files/downloads";
import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_AuditEntrySummary_"]>} */
export function listAuditEntries(params) {
  return apiClient.get("/audit-entries", { params });
}

export function exportAuditEntries(params) {
  return downloadFile({
    url: "/audit-entries/export",
    params,
    fileName: "audit-trail.csv",
  });
}
