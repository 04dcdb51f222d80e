import { getNotificationText } from "#utils";

import { getNotification } from "../api/notifications";

/**
 * @typedef {{id: string, title: string, body: string, targetPath: string}} PushMessage
 *
 * @typedef {object} PushService
 * @property {(token: string | null) => void} register Sets the recipient whose
 *   messages this device receives. Null stops them.
 * @property {(handler: (message: PushMessage) => void) => () => void} onReceive
 *   Returns the function that unsubscribes.
 */

/**
 * Receives messages over the app's own socket, so only while the app runs.
 * Its `token` is the user's id.
 *
 * @returns {PushService}
 */
export function createSocketPushService(socket) {
  const handlers = new Set();
  let recipientId = null;

  socket.on("notification:created", async ({ notificationId }) => {
    // After a failure, the Notifications screen still lists the notification.
    const notification = await getNotification(notificationId).catch(
      () => null
    );
    if (notification?.userId !== recipientId || notification.read) return;
    const { id, targetPath } = notification;
    const message = { id, targetPath, ...getNotificationText(notification) };
    handlers.forEach((handler) => handler(message));
  });

  return {
    register(token) {
      recipientId = token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
