import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/**
 * Identifies direct messages with a user, or an assessment's thread.
 *
 * @typedef {{userId: string} | {assessmentId: string}} ConversationTarget
 */

/** @param {ConversationTarget} target */
function getTargetPath({ userId, assessmentId }) {
  return userId ? `/users/${userId}` : `/assessments/${assessmentId}`;
}

/** @returns {Promise<Schemas["Page_ConversationSummary_"]>} */
export function listConversations(params) {
  return apiClient.get("/conversations", { params });
}

/** @returns {Promise<Schemas["UnreadMessageCount"]>} */
export function countUnreadMessages() {
  return apiClient.get("/conversations/unread-count");
}

/** @returns {Promise<Schemas["ConversationResponse"]>} */
export function getConversation(target) {
  return apiClient.get(`${getTargetPath(target)}/conversation`);
}

/** @returns {Promise<Schemas["Page_MessageResponse_"]>} */
export function listMessages(target, params) {
  return apiClient.get(`${getTargetPath(target)}/messages`, { params });
}

/** @returns {Promise<Schemas["MessageResponse"]>} */
export function sendMessage(target, text) {
  return apiClient.post(`${getTargetPath(target)}/messages`, { text });
}

export function markMessagesRead(target, sequence) {
  return apiClient.post(`${getTargetPath(target)}/messages/mark-read`, {
    sequence,
  });
}
