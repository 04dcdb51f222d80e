import { act, screen } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
  setIsOffline,
} from "#testing";

import { SignInScreen } from "./SignInScreen";

const CREDENTIALS = {
  email: "priya.nair@example.org",
  password: "violet rings",
};

const renderSignIn = () =>
  renderScreen(SignInScreen, { server: createTestServer({ user: null }) });

async function submitCredentials() {
  await fillFields({
    Email: " Priya.Nair@example.org ",
    Password: CREDENTIALS.password,
  });
  await pressButton("Sign in");
}

async function renderCodeStep() {
  const { server } = await renderSignIn();
  server.setError("signInUser", { status: 403, code: "code_required" });
  await submitCredentials();
  server.resetResponse("signInUser");
  return server;
}

test("starts a session with valid credentials", async () => {
  const { server, services } = await renderSignIn();

  await submitCredentials();

  expect(server.getCalls("signInUser")).toMatchObject([
    { body: { ...CREDENTIALS, useCookie: false } },
  ]);
  expect(services.session.store.getState().userId).toBe(server.user.id);
});

test("asks for a missing password without sending a request", async () => {
  const { server } = await renderSignIn();

  await pressButton("Sign in");

  expect(await screen.findByText("Enter your password")).toBeOnTheScreen();
  expect(server.getCalls("signInUser")).toEqual([]);
});

test("keeps the input when the credentials are refused", async () => {
  const { server } = await renderSignIn();
  server.setError("signInUser", { status: 401, code: "invalid_credentials" });

  await submitCredentials();

  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue(
    CREDENTIALS.password
  );
});

test("says that the device is offline", async () => {
  await renderSignIn();
  await setIsOffline(true);

  await submitCredentials();

  expect(
    await screen.findByText("You're offline — try again when connected")
  ).toBeOnTheScreen();
});

test("repeats the credentials with the authenticator code", async () => {
  const server = await renderCodeStep();

  await fillFields({ "6-digit code": "012 345" });
  await pressButton("Continue");

  expect(server.getCalls("signInUser")[1].body).toMatchObject({
    ...CREDENTIALS,
    code: "012345",
  });
});

test("accepts a recovery code in place of the authenticator code", async () => {
  const server = await renderCodeStep();

  await pressButton("Use a recovery code");
  await fillFields({ "Recovery code": "ABCD-EFGH" });
  await pressButton("Continue");

  expect(server.getCalls("signInUser")[1].body.code).toBe("ABCD-EFGH");
});

test("explains that the last session expired", async () => {
  const { services } = await renderSignIn();

  await act(() => services.session.end("expired"));

  expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
});
