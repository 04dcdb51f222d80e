import { screen } from "@testing-library/react-native";

import {
  createTestServer,
  createTokens,
  fillFields,
  pressButton,
  renderApp,
} from "#testing";

const PASSWORD = "violet rings at midnight";
const INVALID_LINK = { status: 422, code: "invalid_link" };
const INVALID_LINK_TITLE = "This link no longer works";

const createSignedOutServer = () => createTestServer({ user: null });

const openLink = (path, server = createSignedOutServer()) =>
  renderApp({ server, path: `${path}?token=abc` });

test.each(["/reset-password", "/confirm-email", "/accept-invitation"])(
  "%s without a token is an invalid link",
  async (path) => {
    await renderApp({ server: createSignedOutServer(), path });

    expect(await screen.findByText(INVALID_LINK_TITLE)).toBeOnTheScreen();
  }
);

describe("password reset", () => {
  async function submitPassword(server) {
    await openLink("/reset-password", server);
    await fillFields({ "New password": PASSWORD });
    await pressButton("Save password");
  }

  test("sends the new password with the token", async () => {
    const server = createSignedOutServer();

    await submitPassword(server);

    expect(await screen.findByText("Password changed")).toBeOnTheScreen();
    expect(server.getCalls("resetPassword")[0].body).toEqual({
      token: "abc",
      newPassword: PASSWORD,
    });
  });

  test("explains an expired link", async () => {
    const server = createSignedOutServer();
    server.setError("resetPassword", INVALID_LINK);

    await submitPassword(server);

    expect(await screen.findByText(INVALID_LINK_TITLE)).toBeOnTheScreen();
  });
});

describe("email confirmation", () => {
  test("sends nothing until the user confirms", async () => {
    const { server } = await openLink("/confirm-email");

    expect(await screen.findByText("Did you ask for this?")).toBeOnTheScreen();
    expect(server.getCalls("confirmEmail")).toEqual([]);
  });

  test("continues to sign-in after confirming", async () => {
    await openLink("/confirm-email");

    await pressButton("Confirm email");
    await pressButton("Continue");

    expect(
      await screen.findByRole("button", { name: "Sign in" })
    ).toBeOnTheScreen();
  });
});

describe("invitation", () => {
  test("creates the admin's account", async () => {
    const { server } = await openLink("/accept-invitation");
    server.setResponse("acceptInvitation", createTokens(server.user.id));

    await fillFields({ "Full name": "Sam Reid", Password: PASSWORD });
    await pressButton("Create account");

    expect(await screen.findByText("Profile")).toBeOnTheScreen();
    expect(server.getCalls("acceptInvitation")).toMatchObject([
      { body: { token: "abc", name: "Sam Reid", password: PASSWORD } },
    ]);
  });

  test("asks a signed-in user to sign out first", async () => {
    await openLink("/accept-invitation", createTestServer());

    expect(
      await screen.findByText("You're already signed in")
    ).toBeOnTheScreen();
  });
});
