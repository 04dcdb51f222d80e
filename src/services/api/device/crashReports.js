import { apiClient } from "../client";

/** @param {import("../schema").components["schemas"]["CrashReportRequest"]} report */
export function createCrashReport(report) {
  return apiClient.post("/crash-reports", report);
}
