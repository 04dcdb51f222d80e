import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { useOutboxMutation } from "#hooks";
import { createUserStorage } from "#services";
import { SignOutSheet } from "#sheets";
import {
  createTestServer,
  pressButton,
  renderApp,
  renderAppHook,
  renderScreen,
  setIsOffline,
  submitSignInForm,
} from "#testing";

import { OutboxScreen } from "./OutboxScreen";

const createProfileWrite = () => ({
  entity: "example",
  operation: "update",
  records: [{ id: "profile" }],
  request: {
    method: "patch",
    url: "/me/profile",
    data: { name: "Asha Verma" },
  },
  title: "Change your name",
  queryKeys: [],
  editRoute: { name: "EditProfile" },
});

/** Queues a write while offline, then closes the app. */
async function queueWrite() {
  const { result, server, services, unmount } = await renderAppHook(() =>
    useOutboxMutation(createProfileWrite)
  );
  await setIsOffline(true);
  await act(() => result.current.mutateAsync());
  const storage = createUserStorage(server.user.id);
  await waitFor(async () =>
    expect(await storage.getItem("queries")).toContain(server.user.id)
  );
  await unmount();
  return { server, session: services.session };
}

async function renderRefusedWrite() {
  const { server } = await queueWrite();
  server.setError("updateProfile", {
    status: 403,
    code: "account_not_verified",
  });
  const view = await renderScreen(OutboxScreen, { server });
  await setIsOffline(false);
  await screen.findByText("Needs attention");
  return view;
}

describe("a pending write", () => {
  test("is listed after a restart", async () => {
    const { server } = await queueWrite();

    await renderScreen(OutboxScreen, { server });

    expect(await screen.findByText("Change your name")).toBeOnTheScreen();
    expect(screen.getByText("Pending sync")).toBeOnTheScreen();
  });

  test("syncs on reconnection", async () => {
    const { server } = await queueWrite();
    await renderScreen(OutboxScreen, { server });
    await screen.findByText("Pending sync");

    await setIsOffline(false);

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
    expect(server.getCalls("updateProfile")).toHaveLength(1);
  });

  test("outlasts an expired sign-in", async () => {
    const { server } = await queueWrite();
    const operationIds = ["updateProfile", "refreshTokens"];
    operationIds.forEach((id) =>
      server.setError(id, { status: 401, code: "invalid_token" })
    );
    await renderApp({ server });
    await setIsOffline(false);
    await screen.findByRole("button", { name: "Sign in" });
    operationIds.forEach(server.resetResponse);

    await submitSignInForm();

    await waitFor(() =>
      expect(server.getRecord("/me/profile")).toEqual({ name: "Asha Verma" })
    );
  });

  test("is neither shown to nor sent by a second user", async () => {
    const { server: firstServer, session } = await queueWrite();
    await session.end("idle");
    await setIsOffline(false);

    const { server } = await renderScreen(OutboxScreen, {
      server: createTestServer(),
    });

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
    expect(server.getCalls("updateProfile")).toEqual([]);
    expect(
      await createUserStorage(firstServer.user.id).getItem("outbox")
    ).toContain("Asha Verma");
  });
});

describe("a refused write", () => {
  test("shows the reason", async () => {
    await renderRefusedWrite();

    expect(screen.getByText(/hasn't been verified/)).toBeOnTheScreen();
  });

  test("opens its form on Edit", async () => {
    const { navigation } = await renderRefusedWrite();

    await pressButton("Edit");

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "EditProfile",
      params: { outboxItemId: expect.any(String) },
    });
  });

  test("is sent again on Try again", async () => {
    const { server } = await renderRefusedWrite();
    server.resetResponse("updateProfile");

    await pressButton("Try again");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });

  test("is discarded after confirmation", async () => {
    await renderRefusedWrite();
    await pressButton("Discard");

    await pressButton("Discard change");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});

describe("signing out", () => {
  const sheet = <SignOutSheet onClose={() => {}} />;

  test("warns about an unsynced write", async () => {
    const { server } = await queueWrite();

    await renderScreen(sheet, { server });

    expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  });

  test("deletes everything that was stored for the user", async () => {
    const { server } = await queueWrite();
    await renderApp({ server, path: "/profile" });
    await pressButton("Sign out");

    await pressButton("Discard and sign out");

    await screen.findByRole("button", { name: "Sign in" });
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).not.toContain(
        "tercet:user"
      )
    );
  });
});

test("an offline start shows the age of the stored data", async () => {
  const { server } = await queueWrite();

  await renderApp({ server });

  expect(
    await screen.findByRole("button", {
      name: /Offline · last updated just now/,
    })
  ).toHaveTextContent(/1 change to sync/);
});
