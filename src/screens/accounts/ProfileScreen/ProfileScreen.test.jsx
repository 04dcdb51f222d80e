import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createTestServer,
  fillFields,
  pressButton,
  renderApp,
  setIsOffline,
} from "#testing";
import { addDays, toDateString } from "#utils";

const DOCTOR_FIELDS = {
  gmcNumber: "0123456",
  s12ExpiryDate: "2090-06-30",
  expertise: ["camhs"],
};

function renderProfile({ role = "doctor", ...fields } = {}) {
  const server = createTestServer({ user: { role, isEmailConfirmed: true } });
  server.setRecord("/me/profile", {
    ...server.user,
    ...(role === "doctor" && DOCTOR_FIELDS),
    ...fields,
  });
  return renderApp({ server, path: "/profile" });
}

async function saveFields(textByLabel) {
  await pressButton("Edit profile");
  await fillFields(textByLabel);
  await pressButton("Save");
}

async function renderOfflineProfile() {
  const { server } = await renderProfile();
  await screen.findByText("Edit profile");
  await setIsOffline(true);
  return server;
}

const getSavedBodies = (server) =>
  server.getCalls("updateProfile").map(({ body }) => body);

test("shows a doctor's details in words", async () => {
  await renderProfile({ languages: ["english", "tamil"] });

  expect(await screen.findByText("English, Tamil")).toBeOnTheScreen();
  expect(screen.getByText("07700 900123")).toBeOnTheScreen();
  expect(screen.getByText("30 June 2090")).toBeOnTheScreen();
});

test.each(["amhp", "admin"])("shows an %s no doctor's fields", async (role) => {
  await renderProfile({ role });

  expect(await screen.findByText("Verified")).toBeOnTheScreen();
  expect(screen.queryByText("GMC number")).not.toBeOnTheScreen();
});

test.each([
  [91, "S12 approved"],
  [0, /^Approval ends/],
  [-1, "Approval expired"],
])(
  "labels an approval that expires in %i days",
  async (dayCount, expectedLabel) => {
    await renderProfile({ s12ExpiryDate: addDays(toDateString(), dayCount) });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  }
);

test("lists a change that awaits an admin", async () => {
  await renderProfile({ pendingChange: { name: "Priya Shah" } });

  expect(await screen.findByText("Full name: Priya Shah")).toBeOnTheScreen();
});

test("still offers sign-out when the profile fails to load", async () => {
  const server = createTestServer();
  server.setError("getProfile", { status: 0 });

  await renderApp({ server, path: "/profile" });

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

test.each(["doctor", "amhp", "admin"])(
  "saves only the edited field for role %s",
  async (role) => {
    const { server } = await renderProfile({ role });

    await saveFields({ "Full name": "Priya Shah" });

    expect(await screen.findByText("Profile saved")).toBeOnTheScreen();
    expect(getSavedBodies(server)).toEqual([{ name: "Priya Shah" }]);
  }
);

test("saves a second phone number with the first", async () => {
  const { server } = await renderProfile();
  await pressButton("Edit profile");

  await pressButton("Add another number");
  await fillFields({ "Second phone number": "020 7946 0000" });
  await pressButton("Save");

  expect(await screen.findByText("Profile saved")).toBeOnTheScreen();
  expect(getSavedBodies(server)).toEqual([
    { phones: ["07700900123", "02079460000"] },
  ]);
});

test("saves the removal of the last area of expertise", async () => {
  const { server } = await renderProfile();
  await pressButton("Edit profile");

  await userEvent.press(screen.getByRole("checkbox", { name: "CAMHS" }));
  await pressButton("Save");

  expect(await screen.findByText("Profile saved")).toBeOnTheScreen();
  expect(getSavedBodies(server)).toEqual([{ expertise: [] }]);
});

test("shows an offline edit with the pending badge", async () => {
  await renderOfflineProfile();

  await saveFields({ "Base postcode": "se58az" });

  expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
  expect(screen.getByText("SE5 8AZ")).toBeOnTheScreen();
});

test("resends every field of a refused edit with its correction", async () => {
  const server = await renderOfflineProfile();
  await saveFields({
    "Work address": "Riverside Hospital",
    "Base postcode": "ZZ9 9ZZ",
  });
  await screen.findByText("Pending sync");
  server.setError("updateProfile", { status: 422, code: "unknown_postcode" });
  await setIsOffline(false);
  await pressButton("See what wasn't saved");
  server.resetResponse("updateProfile");

  await pressButton(/^Edit/);
  await fillFields({ "Base postcode": "SE5 8AZ" });
  await pressButton("Save");

  expect(await screen.findByText("Profile saved")).toBeOnTheScreen();
  expect(getSavedBodies(server).at(-1)).toEqual({
    workAddress: "Riverside Hospital",
    basePostcode: "SE5 8AZ",
  });
});

test("mutes a category of email", async () => {
  const { server } = await renderProfile({ mutedEmailCategories: ["claims"] });
  await pressButton("Email preferences");

  await userEvent.press(
    await screen.findByRole("switch", { name: "Reminders" })
  );

  await waitFor(() =>
    expect(getSavedBodies(server)).toEqual([
      { mutedEmailCategories: ["claims", "reminders"] },
    ])
  );
});

test("changes the theme", async () => {
  await renderProfile();
  await pressButton(/^Appearance/);

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));
  await pressButton("Done");

  expect(
    screen.getByRole("button", { name: /Appearance.*Dark/ })
  ).toBeOnTheScreen();
});
