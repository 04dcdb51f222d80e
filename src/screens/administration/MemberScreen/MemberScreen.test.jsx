import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
} from "#testing";

import { MemberScreen } from "./MemberScreen";

const DOCTOR = {
  name: "Leila Haddad",
  role: "doctor",
  status: "verified",
  email: "leila@example.org",
  gmcNumber: "0012345",
  s12ExpiryDate: "2090-06-30",
  isManaged: true,
  reviewRequestedAt: null,
  version: 3,
};
const PENDING = {
  status: "pending",
  reviewRequestedAt: "2027-01-04T09:00:00Z",
};

async function renderMember(fields) {
  const server = createTestServer({ user: { role: "admin" } });
  const [member] = server.addRecords("/members", [{ ...DOCTOR, ...fields }]);
  await renderScreen(MemberScreen, { server, params: { userId: member.id } });
  await screen.findByText("Dr Leila Haddad");
  return { server, member };
}

function expectRequestBody(server, operationId, body) {
  return waitFor(() =>
    expect(server.getCalls(operationId)).toMatchObject([{ body }])
  );
}

test("warns of an unconfirmed email address", async () => {
  await renderMember({ ...PENDING, isEmailConfirmed: false });

  expect(screen.getByText(/haven't confirmed their email/)).toBeOnTheScreen();
});

test("asks what was checked before verifying", async () => {
  const { server } = await renderMember(PENDING);

  await pressButton("Verify");
  await pressButton("Confirm verification");

  expect(await screen.findByText("Tick what you checked")).toBeOnTheScreen();
  expect(server.getCalls("verifyUser")).toEqual([]);
});

test("verifies the version that was shown when the sheet opened", async () => {
  const { server, member } = await renderMember(PENDING);
  await pressButton("Verify");
  await userEvent.press(screen.getByRole("checkbox", { name: /GMC register/ }));
  server.setResponse("getMember", {
    ...member,
    gmcNumber: "7654321",
    version: 4,
  });
  await server.emitEvent("member:changed", { userId: member.id });
  await screen.findByText(/7654321 is their number/);

  await pressButton("Confirm verification");

  await expectRequestBody(server, "verifyUser", {
    version: 3,
    checks: ["gmcRegister"],
  });
});

test("shows the old and new value of a change", async () => {
  await renderMember({
    pendingChange: { name: null, gmcNumber: "7654321", s12ExpiryDate: null },
  });

  expect(
    screen.getByText("GMC number from 0012345 to 7654321")
  ).toBeOnTheScreen();
});

test.each([
  ["Reject", PENDING, "rejectUser"],
  ["Suspend", {}, "suspendUser"],
])("%s sends the reason", async (action, fields, operationId) => {
  const { server } = await renderMember(fields);

  await pressButton(action);
  await fillFields({ Reason: "Not approved" });
  await pressButton(`${action} account`);

  await expectRequestBody(server, operationId, { reason: "Not approved" });
});

test("offers only removal for a member whom another organisation verified", async () => {
  await renderMember({ isManaged: false, isSecondFactorEnabled: true });

  expect(
    screen.getByRole("button", { name: "Remove from organisation" })
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Suspend|Reset/ })).toBeNull();
});

test("resets a second factor after confirmation", async () => {
  const { server } = await renderMember({ isSecondFactorEnabled: true });

  await pressButton("Reset two-step sign-in");
  await pressButton("Reset");

  await waitFor(() =>
    expect(server.getCalls("resetSecondFactor")).toHaveLength(1)
  );
});
