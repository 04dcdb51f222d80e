import { screen, userEvent } from "@testing-library/react-native";

import { createTestServer, renderScreen } from "#testing";

import { DoctorDirectoryScreen } from "./DoctorDirectoryScreen";

async function searchByName(items) {
  const server = createTestServer({ user: { role: "amhp" } });
  server.setResponse("listDoctorsByName", { items });
  await renderScreen(DoctorDirectoryScreen, { server });
  await userEvent.paste(screen.getByLabelText("Doctor's name"), "nair");
}

test("offers to request a doctor who has no slot", async () => {
  await searchByName([
    { name: "Priya Nair", isApproved: true, availableFrom: null },
  ]);

  expect(await screen.findByText("No slot at this time")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Request booking/ })).toBeEnabled();
});

test("says when no doctor has the name", async () => {
  await searchByName([]);

  expect(await screen.findByText("No doctor has that name")).toBeOnTheScreen();
});
