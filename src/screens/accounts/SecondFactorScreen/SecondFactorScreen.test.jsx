import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { SecondFactorScreen } from "./SecondFactorScreen";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

const SETUP = {
  secret: "JBSWY3DPEHPK3PXP",
  provisioningUri: "otpauth://totp/Tercet?secret=JBSWY3DPEHPK3PXP",
  recoveryCodes: ["AAAA-BBBB", "CCCC-DDDD"],
};

function renderSecondFactor(user = {}) {
  const server = createTestServer({ user });
  server.setResponse("startSecondFactorSetup", SETUP);
  server.setResponse("regenerateRecoveryCodes", SETUP);
  return renderScreen(SecondFactorScreen, { server });
}

async function submitPassword(buttonName) {
  await fillFields({ Password: "violet rings at midnight" });
  await pressButton(buttonName);
}

async function renderAuthenticatorStep() {
  const { server } = await renderSecondFactor();
  await submitPassword("Continue");
  await pressButton("I've saved them");
  return server;
}

test("copies the recovery codes", async () => {
  await renderSecondFactor();
  await submitPassword("Continue");

  await pressButton("Copy codes");

  expect(setStringAsync).toHaveBeenCalledWith("AAAA-BBBB\nCCCC-DDDD");
});

test("offers the secret as a QR code and as a key", async () => {
  await renderAuthenticatorStep();

  expect(screen.getByRole("img", { name: /QR code/ })).toBeOnTheScreen();
  expect(screen.getByText("JBSW Y3DP EHPK 3PXP")).toBeOnTheScreen();
});

test("says when no authenticator app is installed", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("no handler for otpauth"));
  await renderAuthenticatorStep();

  await pressButton("Open authenticator app");

  expect(await screen.findByText(/No authenticator app/)).toBeOnTheScreen();
});

test("enables the factor with a first code", async () => {
  const server = await renderAuthenticatorStep();
  server.setRecord("/me", { ...server.user, isSecondFactorEnabled: true });

  await fillFields({ "6-digit code": "012345" });
  await pressButton("Turn on");

  expect(await screen.findByText("Get new recovery codes")).toBeOnTheScreen();
  expect(server.getCalls("enableSecondFactor")[0].body).toEqual({
    code: "012345",
  });
});

test("shows new recovery codes after a password check", async () => {
  await renderSecondFactor({ isSecondFactorEnabled: true });

  await pressButton(/^Get new recovery codes/);
  await submitPassword("Get new codes");

  expect(await screen.findByText(/AAAA-BBBB/)).toBeOnTheScreen();
});

test("turns the factor off after a password check", async () => {
  const { server } = await renderSecondFactor({ isSecondFactorEnabled: true });

  await pressButton("Turn off two-step sign-in");
  await submitPassword("Turn off");

  expect(server.getCalls("disableSecondFactor")).toHaveLength(1);
});

test("offers sign-out when the setup is required", async () => {
  await renderSecondFactor({ isSecondFactorSetupRequired: true });

  expect(
    await screen.findByRole("button", { name: "Sign out" })
  ).toBeOnTheScreen();
});
