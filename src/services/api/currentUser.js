import { apiClient } from "./client";

/** @returns {Promise<import("./schema").paths["/api/me"]["get"]["responses"][200]["content"]["application/json"]>} */
export function getCurrentUser() {
  return apiClient.get("/me");
}
