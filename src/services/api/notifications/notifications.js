import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_NotificationResponse_"]>} */
export function listNotifications(params) {
  return apiClient.get("/notifications", { params });
}

/** @returns {Promise<Schemas["NotificationResponse"]>} */
export function getNotification(notificationId) {
  return apiClient.get(`/notifications/${notificationId}`);
}

/** @returns {Promise<Schemas["UnreadNotificationCount"]>} */
export function countUnreadNotifications() {
  return apiClient.get("/notifications/unread-count");
}

export function markNotificationRead(notificationId) {
  return apiClient.post(`/notifications/${notificationId}/mark-read`);
}

export function markAllNotificationsRead() {
  return apiClient.post("/notifications/mark-read");
}
