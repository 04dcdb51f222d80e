import { screen } from "@testing-library/react-native";

import { createTestServer, fillFields, pressButton, renderApp } from "#testing";

const REASON = "The GMC number does not match the register.";

function renderApplicant(user) {
  const server = createTestServer({ user });
  server.setRecord("/me/application", {
    name: "Priya Nair",
    role: "doctor",
    phone: "+447700900123",
    gmcNumber: "1234567",
    s12ExpiryDate: "2030-06-30",
  });
  return renderApp({ server });
}

test("shows a pending user no tabs", async () => {
  await renderApplicant({ status: "pending" });

  expect(await screen.findByText("Waiting for verification")).toBeOnTheScreen();
  expect(screen.queryByText("Requests")).not.toBeOnTheScreen();
});

test("opens the tabs once the user is verified", async () => {
  const { server } = await renderApplicant({ status: "pending" });
  server.setRecord("/me", { ...server.user, status: "verified" });

  await server.emitEvent("user:changed");

  expect(await screen.findByText("Requests")).toBeOnTheScreen();
});

test("sends a new confirmation link on request", async () => {
  const { server } = await renderApplicant({ status: "pending" });

  await pressButton("Send a new link");

  expect(server.getCalls("resendConfirmationLink")).toHaveLength(1);
});

test("shows a rejected user the reason", async () => {
  await renderApplicant({ status: "rejected", statusReason: REASON });

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
});

test("lets a rejected user apply again with corrected details", async () => {
  const { server } = await renderApplicant({
    status: "rejected",
    statusReason: REASON,
  });

  await pressButton("Correct your details");
  await fillFields({ "GMC number": "7654321" });
  await pressButton("Apply again");

  expect(server.getCalls("replaceApplication")).toMatchObject([
    { body: { name: "Priya Nair", gmcNumber: "7654321" } },
  ]);
});
