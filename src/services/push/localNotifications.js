import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import { i18n } from "#locales";

const CHANNEL_ID = "updates";

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel() {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("device:alerts.channelName"),
    importance: AndroidImportance.HIGH,
  });
}

/** Android 13 and later report "denied" before the first prompt too. */
function convertPermission({ status, canAskAgain }) {
  return status === "denied" && canAskAgain ? "undetermined" : status;
}

/** The system's notifications. A permission is "granted", "denied" or "undetermined". */
export const localNotifications = {
  async getPermission() {
    return convertPermission(await getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return convertPermission(await requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** @param {import("./socketPushService").PushMessage} message */
  async showMessage({ id, title, body, targetPath }) {
    setNotificationHandler({
      handleNotification: async () => FOREGROUND_BEHAVIOUR,
    });
    await createAndroidChannel();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { id, targetPath } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /** Calls `handler({id, targetPath})` for each tap, and one that launched the app. */
  onOpen(handler) {
    function handleResponse({ notification }) {
      clearLastNotificationResponse();
      handler(notification.request.content.data);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: () => dismissAllNotificationsAsync(),
};
