import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { createTestServer, pressButton, renderScreen } from "#testing";

import { RATES } from "../../../../dev/testing/claimRecords";
import { OrganisationSettingsScreen } from "./OrganisationSettingsScreen";

async function renderSettings(fields) {
  const server = createTestServer({ user: { role: "admin" } });
  server.addRecords("/organisations", [
    {
      id: server.user.orgIds[0],
      type: "both",
      formsEnabled: true,
      rateSchedules: [RATES],
      ...fields,
    },
  ]);
  await renderScreen(OrganisationSettingsScreen, { server });
  await screen.findByText("For all members");
  return server;
}

test("turns digital forms off after a confirmation", async () => {
  const server = await renderSettings();
  await userEvent.press(screen.getByRole("switch", { name: "Digital forms" }));

  await pressButton("Turn off forms");

  await waitFor(() =>
    expect(
      screen.getByRole("switch", { name: "Digital forms" })
    ).not.toBeChecked()
  );
  expect(server.getCalls("updateOrganisation")).toMatchObject([
    { body: { formsEnabled: false } },
  ]);
});

test("saves a new fee type in pence", async () => {
  const server = await renderSettings();
  await pressButton("Change rates");
  await pressButton("Add a fee type");
  await userEvent.paste(
    screen.getByLabelText("Name of fee type 3"),
    "Call-out"
  );
  await userEvent.paste(
    screen.getByLabelText("Amount of fee type 3"),
    "£1,200.5"
  );

  await pressButton("Save rates");

  await waitFor(() =>
    expect(screen.queryByText("Save rates")).not.toBeOnTheScreen()
  );
  expect(server.getCalls("updateOrganisation")).toMatchObject([
    {
      body: {
        feeRates: { ...RATES.feeRates, "Call-out": 120050 },
        mileageRatePence: 45,
      },
    },
  ]);
});

test.each([
  ["Name of fee type 2", " standard", "Give each fee type its own name"],
  ["Name of fee type 2", " ", "Name this fee type"],
  ["Amount of fee type 1", "10,000.01", "Enter £10,000 or less"],
  ["Amount of fee type 1", "lots", "Enter an amount in pounds, like 4.50"],
  ["Mileage rate", "0.45", "Enter whole pence, like 45"],
])("refuses %s of %j", async (label, text, expectedMessage) => {
  const server = await renderSettings();
  await pressButton("Change rates");
  await userEvent.paste(screen.getByLabelText(label), text);

  await pressButton("Save rates");

  expect(await screen.findAllByText(expectedMessage)).not.toEqual([]);
  expect(server.getCalls("updateOrganisation")).toEqual([]);
});

test("lists current, scheduled and earlier rates in that order", async () => {
  await renderSettings({
    rateSchedules: ["2099-04-01", "2025-04-01", "2024-04-01"].map(
      (effectiveFrom) => ({ ...RATES, effectiveFrom })
    ),
  });

  expect(
    screen.getAllByText(/^From/).map(({ children }) => children[0])
  ).toEqual(["From 1 April 2025", "From 1 April 2099", "From 1 April 2024"]);
});

test("moves scheduled rates to their new date", async () => {
  const server = await renderSettings({
    rateSchedules: [{ ...RATES, effectiveFrom: "2099-04-01" }, RATES],
  });
  server.setResponse("deleteFutureRates", {});
  await pressButton("Edit");
  const [picker] = screen.container.queryAll(
    ({ type }) => type === "DatePicker"
  );
  await fireEvent(picker, "confirm", new Date(2099, 4, 1, 12));

  await pressButton("Save rates");

  await waitFor(() =>
    expect(server.getCalls("deleteFutureRates")).toMatchObject([
      { params: { effective_from: "2099-04-01" } },
    ])
  );
  expect(server.getCalls("updateOrganisation")).toMatchObject([
    { body: { effectiveFrom: "2099-05-01" } },
  ]);
});

test("asks a payer without rates to set them", async () => {
  await renderSettings({ rateSchedules: [] });

  expect(screen.getByRole("button", { name: "Set rates" })).toBeOnTheScreen();
});

test("offers no rates to an AMHP service", async () => {
  await renderSettings({ type: "amhpService", rateSchedules: [] });

  expect(screen.queryByText("Fees and mileage")).not.toBeOnTheScreen();
});
