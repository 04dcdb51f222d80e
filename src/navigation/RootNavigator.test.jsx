import { act, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import {
  createId,
  createTestServer,
  openLink,
  pressButton,
  renderApp,
  setWindowWidth,
  submitSignInForm,
} from "#testing";

const findHeading = (name) => screen.findByRole("heading", { name });

async function findTabLabels() {
  const tabs = await screen.findAllByRole("tab");
  return tabs.flatMap(
    ({ props }) => props.accessibilityLargeContentTitle ?? []
  );
}

describe("audiences", () => {
  test.each([
    [{ role: "doctor" }, ["Diary", "Requests", "Claims", "Forms", "Profile"]],
    [{ role: "amhp" }, ["Search", "Assessments", "Forms", "Profile"]],
    [
      { role: "amhp", formsEnabled: false },
      ["Search", "Assessments", "Profile"],
    ],
    [{ role: "admin" }, ["Claims", "Members", "Assessments", "More"]],
  ])("user %j has the tabs %j", async (user, expectedLabels) => {
    await renderApp({ server: createTestServer({ user }) });

    expect(await findTabLabels()).toEqual(expectedLabels);
  });

  test.each([
    null,
    { status: "pending" },
    { status: "rejected" },
    { isSecondFactorSetupRequired: true },
  ])("user %j cannot open a member's screen", async (user) => {
    await renderApp({
      server: createTestServer({ user }),
      path: "/notifications",
    });

    expect(
      await screen.findByRole("button", { name: /^Sign (in|out)$/ })
    ).toBeOnTheScreen();
    expect(screen.queryByText("Notifications")).not.toBeOnTheScreen();
  });

  test("shows the tabs when a pending user is verified", async () => {
    const server = createTestServer({ user: { status: "pending" } });
    await renderApp({ server });
    server.setRecord("/me", { ...server.user, status: "verified" });

    await server.emitEvent("user:changed");

    expect(await findHeading("Diary")).toBeOnTheScreen();
  });

  test("refetches the user when the socket reconnects", async () => {
    const server = createTestServer({ user: { status: "pending" } });
    await renderApp({ server });
    server.setRecord("/me", { ...server.user, status: "verified" });

    await act(async () => server.socket.acceptConnection());

    expect(await findHeading("Diary")).toBeOnTheScreen();
  });

  test("offers a retry when the user does not load", async () => {
    const server = createTestServer();
    server.setError("getCurrentUser", { status: 0 });
    await renderApp({ server });
    server.resetResponse("getCurrentUser");

    await pressButton("Try again");

    expect(await findHeading("Diary")).toBeOnTheScreen();
  });
});

describe("layout", () => {
  test("opens an admin's further tabs from More", async () => {
    await renderApp({ server: createTestServer({ user: { role: "admin" } }) });
    await userEvent.press(await screen.findByRole("tab", { name: "More" }));

    await pressButton("Audit trail");

    expect(await findHeading("Audit trail")).toBeOnTheScreen();
  });

  test("opens a tab from the sidebar beside a pushed screen", async () => {
    await setWindowWidth(1024);
    await renderApp({ path: "/notifications" });

    await userEvent.press(
      await screen.findByRole("link", { name: "Requests" })
    );

    expect(await findHeading("Requests")).toBeOnTheScreen();
  });
});

describe("links", () => {
  test("opens a launch link after sign-in", async () => {
    await renderApp({
      server: createTestServer({ user: null }),
      path: "/notifications",
    });

    await submitSignInForm();

    expect(await findHeading("Notifications")).toBeOnTheScreen();
  });

  test("opens a link that arrived on the sign-in screen", async () => {
    await renderApp({ server: createTestServer({ user: null }) });
    await openLink("/notifications");

    await submitSignInForm();

    expect(await findHeading("Notifications")).toBeOnTheScreen();
  });

  test.each([
    ["/requests", "Requests"],
    ["/about", "About Tercet"],
  ])(
    "opens %s above a pushed screen in the running app",
    async (path, title) => {
      await renderApp({ path: "/sync" });

      await openLink(path);

      expect(await findHeading(title)).toBeOnTheScreen();
    }
  );

  test("goes back from a linked record to its tab", async () => {
    await renderApp({ path: `/requests/${createId()}` });
    const backButton = await screen.findByRole("button", { name: "Back" });

    await (Platform.OS === "android"
      ? act(async () => DeviceEventEmitter.emit("hardwareBackPress"))
      : userEvent.press(backButton));

    expect(await findHeading("Requests")).toBeOnTheScreen();
  });

  test.each(["/unknown", "/members", "/claims/%E0%A4"])(
    "shows a doctor Page not found for %s",
    async (path) => {
      await renderApp({ path });

      expect(await findHeading("Page not found")).toBeOnTheScreen();
    }
  );
});
