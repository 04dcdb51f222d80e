import { screen } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { PrivacyScreen } from "./PrivacyScreen";

async function submitClosure(server, password) {
  await renderScreen(PrivacyScreen, { server });
  await pressButton("Close my account");
  await fillFields({ "Confirm with your password": password });
  await pressButton("Close account for good");
}

test("closure needs the password", async () => {
  const server = createTestServer({ user: { role: "doctor" } });

  await submitClosure(server, "");

  expect(await screen.findByText("Enter your password")).toBeOnTheScreen();
  expect(server.getCalls("closeAccount")).toEqual([]);
});

test("tells the last admin to invite another first", async () => {
  const server = createTestServer({ user: { role: "admin" } });
  server.setError("closeAccount", { status: 409, code: "last_admin" });

  await submitClosure(server, "violet rings at midnight");

  expect(await screen.findByText(/Invite another first/)).toBeOnTheScreen();
});
