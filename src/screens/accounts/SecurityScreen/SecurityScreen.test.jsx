import { screen } from "@testing-library/react-native";

import { createTestServer, fillFields, pressButton, renderApp } from "#testing";

const PASSWORD = "violet rings at midnight";

function renderSecurity() {
  const server = createTestServer({ user: { isEmailConfirmed: true } });
  server.addRecords("/me/devices", [
    { name: "Pixel 9", isCurrent: true },
    { name: "Windows", isBrowser: true },
  ]);
  return renderApp({ server, path: "/profile/security" });
}

async function changePassword(newPassword) {
  await pressButton(/^Change password/);
  await fillFields({
    "Current password": PASSWORD,
    "New password": newPassword,
  });
  await pressButton("Save password");
}

test("changes the password", async () => {
  const { server } = await renderSecurity();

  await changePassword("teal lantern over water");

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(server.getCalls("changePassword")[0].body).toEqual({
    password: PASSWORD,
    newPassword: "teal lantern over water",
  });
});

test("refuses a new password of 11 characters", async () => {
  await renderSecurity();

  await changePassword("k7#mQ2vX9pL");

  expect(
    await screen.findByText("Use at least 12 characters")
  ).toBeOnTheScreen();
});

test("sends a link to a new email address", async () => {
  const { server } = await renderSecurity();
  await pressButton(/^Email.*example.org/);

  await fillFields({ "New email": "p.nair@example.org", Password: PASSWORD });
  await pressButton("Send link");

  expect(
    await screen.findByText(/sent to p.nair@example.org/)
  ).toBeOnTheScreen();
  expect(server.getCalls("requestEmailChange")).toHaveLength(1);
});

test("signs out one device after confirmation", async () => {
  const { server } = await renderSecurity();
  await pressButton(/^Signed-in devices/);

  await pressButton("Sign out Website on Windows");
  await pressButton("Sign out");

  expect(server.listRecords("/me/devices")).toMatchObject([
    { name: "Pixel 9" },
  ]);
});

test("signs out all other devices after confirmation", async () => {
  const { server } = await renderSecurity();
  await pressButton(/^Signed-in devices/);

  await pressButton("Sign out all other devices");
  await pressButton("Sign out");

  expect(server.getCalls("revokeOtherDevices")).toHaveLength(1);
});
