import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_MemberSummary_"]>} */
export function listMembers(params) {
  return apiClient.get("/members", { params });
}

/** @returns {Promise<Schemas["MemberTotals"]>} */
export function getMemberTotals() {
  return apiClient.get("/members/totals");
}

/** @returns {Promise<Schemas["Member"]>} */
export function getMember(userId) {
  return apiClient.get(`/members/${userId}`);
}

/** @param {Schemas["MembershipRequest"]} body */
export function addMember(body) {
  return apiClient.post("/members", body);
}

export function removeMember(userId) {
  return apiClient.delete(`/members/${userId}`);
}

/** @param {{userId: string} & Schemas["UserVerificationRequest"]} request */
export function verifyUser({ userId, ...body }) {
  return apiClient.post(`/users/${userId}/verify`, body);
}

/** @param {{userId: string} & Schemas["UserRejectionRequest"]} request */
export function rejectUser({ userId, ...body }) {
  return apiClient.post(`/users/${userId}/reject`, body);
}

/** @param {{userId: string} & Schemas["SuspensionRequest"]} request */
export function suspendUser({ userId, ...body }) {
  return apiClient.post(`/users/${userId}/suspend`, body);
}

export function reinstateUser(userId) {
  return apiClient.post(`/users/${userId}/reinstate`);
}

export function resetSecondFactor(userId) {
  return apiClient.post(`/users/${userId}/reset-second-factor`);
}

/** @param {Schemas["AccountClosureRequest"]} body */
export function closeAccount(body) {
  return apiClient.post("/auth/close-account", body);
}
