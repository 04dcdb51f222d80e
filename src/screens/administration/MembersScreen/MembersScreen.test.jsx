import { screen, userEvent } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderScreen,
  setWindowWidth,
} from "#testing";

import { MembersScreen } from "./MembersScreen";

const PENDING_DOCTOR = {
  name: "Leila Haddad",
  role: "doctor",
  status: "pending",
  reviewRequestedAt: "2027-01-04T09:00:00Z",
};

const createAdminServer = () => createTestServer({ user: { role: "admin" } });

test("says that nobody is waiting", async () => {
  await renderScreen(MembersScreen, { server: createAdminServer() });

  expect(await screen.findByText("Nobody is waiting")).toBeOnTheScreen();
});

test("opens a pending member", async () => {
  const server = createAdminServer();
  const [member] = server.addRecords("/members", [PENDING_DOCTOR]);
  const { navigation } = await renderScreen(MembersScreen, { server });

  await pressButton(/Dr Leila Haddad/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Member",
    params: { userId: member.id },
  });
});

test("shows a new registration without a refresh", async () => {
  const server = createAdminServer();
  await renderScreen(MembersScreen, { server });
  await screen.findByText("Nobody is waiting");
  const [member] = server.addRecords("/members", [PENDING_DOCTOR]);

  await server.emitEvent("member:changed", { userId: member.id });

  expect(await screen.findByText("Dr Leila Haddad")).toBeOnTheScreen();
});

test("invites an admin, then lists the invitation", async () => {
  await renderScreen(MembersScreen, { server: createAdminServer() });

  await pressButton("Add person");
  await userEvent.press(screen.getByRole("tab", { name: "Admin" }));
  await fillFields({ "Their email address": " Sam@Example.org" });
  await pressButton("Send invitation");

  expect(await screen.findByText("sam@example.org")).toBeOnTheScreen();
});

test("keeps the address when no verified user has it", async () => {
  const server = createAdminServer();
  const code = "no_verified_user";
  server.setError("addMember", {
    status: 422,
    code,
    errors: [{ field: "email", code }],
  });
  await renderScreen(MembersScreen, { server });

  await pressButton("Add person");
  await fillFields({ "Their email address": "sam@example.org" });
  await pressButton("Add to organisation");

  expect(
    await screen.findByText(/No verified doctor or AMHP/)
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue("sam@example.org")).toBeOnTheScreen();
});

test("offers the first member's review beside the table on a wide screen", async () => {
  const server = createAdminServer();
  server.addRecords("/members", [PENDING_DOCTOR]);
  await setWindowWidth(1440);

  await renderScreen(MembersScreen, { server });

  expect(
    await screen.findByRole("button", { name: "Verify" })
  ).toBeOnTheScreen();
});
