const openHandlers = new Set();
const shownNotifications = new Set();

function convertPermission(permission) {
  return permission === "default" ? "undetermined" : permission;
}

// Chrome for Android has the API, but only for a service worker.
const isSupported =
  "Notification" in window && !navigator.userAgentData?.mobile;

/** The browser's notifications. A permission can also be "unavailable". */
export const localNotifications = {
  async getPermission() {
    return isSupported
      ? convertPermission(Notification.permission)
      : "unavailable";
  },

  async requestPermission() {
    return convertPermission(await Notification.requestPermission());
  },

  async showMessage({ id, title, body, targetPath }) {
    // The tag merges the copies that several tabs show.
    const notification = new Notification(title, { body, tag: id });
    shownNotifications.add(notification);
    notification.onclose = () => shownNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openHandlers.forEach((handler) => handler({ id, targetPath }));
    };
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },

  async dismissAll() {
    shownNotifications.forEach((notification) => notification.close());
  },
};
