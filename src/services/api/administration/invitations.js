import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_Invitation_"]>} */
export function listInvitations(params) {
  return apiClient.get("/invitations", { params });
}

/** @param {Schemas["InvitationRequest"]} body */
export function createInvitation(body) {
  return apiClient.post("/invitations", body);
}

export function revokeInvitation(invitationId) {
  return apiClient.delete(`/invitations/${invitationId}`);
}
