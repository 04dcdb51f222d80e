import { screen } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { ForgotPasswordScreen } from "./ForgotPasswordScreen";

async function requestLink(server) {
  await renderScreen(ForgotPasswordScreen, { server });
  await fillFields({ Email: "priya.nair@example.org" });
  await pressButton("Send link");
}

test("confirms the request without saying that the account exists", async () => {
  await requestLink(createTestServer({ user: null }));

  expect(
    await screen.findByText(/If priya.nair@example.org has an account/)
  ).toBeOnTheScreen();
});

test("says when requests are throttled", async () => {
  const server = createTestServer({ user: null });
  server.setError("requestResetLink", {
    status: 429,
    code: "too_many_attempts",
    params: { retryAfterSeconds: 90 },
  });

  await requestLink(server);

  expect(
    await screen.findByText("Too many attempts. Try again in 2 min.")
  ).toBeOnTheScreen();
});
