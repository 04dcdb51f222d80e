import { act, screen, waitFor } from "@testing-library/react-native";
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderApp,
  submitSignInForm,
} from "#testing";

import { createSocketPushService } from "../../services/push";

const MESSAGE = {
  id: createId(),
  title: "New request",
  body: "SE5",
  targetPath: "/sync",
};
const TARGET_TEXT = "Everything is synced";

const createResponse = (content) => ({
  notification: { request: { content } },
});

beforeEach(() => getPermissionsAsync.mockResolvedValue({ status: "granted" }));

test("raises a local notification for a socket event", async () => {
  const server = createTestServer();
  const [{ id }] = server.addRecords("/notifications", [
    { userId: server.user.id, targetPath: "/sync" },
  ]);
  await renderApp({
    server,
    services: { push: createSocketPushService(server.socket) },
  });

  await server.emitEvent("notification:created", { notificationId: id });

  await waitFor(() =>
    expect(scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { data: { id, targetPath: "/sync" } } }],
    ])
  );
  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});

test("a tap opens the target and marks the notification read", async () => {
  const { server, services } = await renderApp();
  await services.push.fireMessage(MESSAGE);
  const [{ content }] = scheduleNotificationAsync.mock.lastCall;
  const [handleResponse] =
    addNotificationResponseReceivedListener.mock.lastCall;

  await act(async () => handleResponse(createResponse(content)));

  expect(await screen.findByText(TARGET_TEXT)).toBeOnTheScreen();
  expect(server.getCalls("markNotificationRead")).toHaveLength(1);
});

test("a tap opens the target from a cold start", async () => {
  getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ data: MESSAGE })
  );

  await renderApp();

  expect(await screen.findByText(TARGET_TEXT)).toBeOnTheScreen();
});

test("a tap opens the target after sign-in", async () => {
  getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ data: MESSAGE })
  );
  await renderApp({ server: createTestServer({ user: null }) });

  await submitSignInForm();

  expect(await screen.findByText(TARGET_TEXT)).toBeOnTheScreen();
});

test("unregisters when the session ends", async () => {
  const { server, services } = await renderApp();
  await waitFor(() => expect(services.push.token).toBe(server.user.id));

  await act(() => services.session.end("signedOut"));

  expect(services.push.token).toBeNull();
});

test("asks a member for the permission once", async () => {
  getPermissionsAsync.mockResolvedValue({
    status: Platform.select({ android: "denied", ios: "undetermined" }),
    canAskAgain: true,
  });

  await renderApp();

  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test("links to Settings when the permission is denied", async () => {
  getPermissionsAsync.mockResolvedValue({ status: "denied" });
  await renderApp({ path: "/notifications" });

  await pressButton("Open Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});
