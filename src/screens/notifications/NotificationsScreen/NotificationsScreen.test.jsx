import { screen, userEvent } from "@testing-library/react-native";

import { i18n } from "#locales";
import { createTestServer, renderApp, renderScreen } from "#testing";

import { NotificationsScreen } from "./NotificationsScreen";

i18n.addResourceBundle("en", "notifications", {
  notifications: { example: { title: "New request", body: "In {{district}}" } },
});

function addNotification(server, fields) {
  const [notification] = server.addRecords("/notifications", [
    {
      type: "example",
      params: { district: "SE5" },
      targetPath: "/sync",
      ...fields,
    },
  ]);
  server.setRecord("/notifications/unread-count", { count: 1 });
  return notification;
}

test("shows the empty state without notifications", async () => {
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
});

test("words a notification from its type and parameters", async () => {
  const server = createTestServer();
  addNotification(server);

  await renderScreen(NotificationsScreen, { server });

  expect(
    await screen.findByRole("button", { name: /New request/ })
  ).toHaveTextContent(/In SE5.*Unread/);
});

test("gives an unknown type a general title", async () => {
  const server = createTestServer();
  addNotification(server, { type: "fromNewerRelease" });

  await renderScreen(NotificationsScreen, { server });

  expect(await screen.findByText("Update from Tercet")).toBeOnTheScreen();
});

test("loads the list on Try again after an error", async () => {
  const server = createTestServer();
  addNotification(server);
  server.setError("listNotifications", { status: 0 });
  await renderScreen(NotificationsScreen, { server });
  server.resetResponse("listNotifications");

  await userEvent.press(
    await screen.findByRole("button", { name: "Try again" })
  );

  expect(await screen.findByText("New request")).toBeOnTheScreen();
});

test("adds a notification when its socket event arrives", async () => {
  const { server } = await renderScreen(NotificationsScreen);
  const notification = addNotification(server);

  await server.emitEvent("notification:created", {
    notificationId: notification.id,
  });

  expect(await screen.findByText("New request")).toBeOnTheScreen();
  expect(screen.getByText("1 unread")).toBeOnTheScreen();
});

test("marks all notifications read", async () => {
  const server = createTestServer();
  addNotification(server);
  await renderScreen(NotificationsScreen, { server });

  await userEvent.press(
    await screen.findByRole("button", { name: "Mark all as read" })
  );

  expect(server.getCalls("markAllNotificationsRead")).toHaveLength(1);
});

test("opens the target of a pressed notification and marks it read", async () => {
  const server = createTestServer();
  const notification = addNotification(server);
  await renderApp({ server, path: "/notifications" });

  await userEvent.press(
    await screen.findByRole("button", { name: /New request/ })
  );

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  expect(server.getCalls("markNotificationRead")).toMatchObject([
    { params: { notification_id: notification.id } },
  ]);
});
