import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createTestServer, pressButton, renderScreen } from "#testing";
import { getPresetDateRange } from "#utils";

import { ReportsScreen } from "./ReportsScreen";

const FIGURES = {
  claimCount: 6,
  feePence: 120000,
  mileagePence: 3240,
  expensesPence: 0,
  totalPence: 123240,
  medianDaysToPay: 6,
};

async function renderSpendReport(figures = FIGURES) {
  const server = createTestServer({ user: { role: "admin" } });
  server.setResponse("getReports", {
    fillTimes: null,
    searches: null,
    spend: { total: figures, months: [{ ...figures, month: "2026-07-01" }] },
  });
  await renderScreen(ReportsScreen, { server });
  await screen.findByText("Spend and time to pay");
  return server;
}

test("shows only the reports that fit the organisation", async () => {
  await renderSpendReport();

  expect(screen.getByText("£1,232.40")).toBeOnTheScreen();
  expect(screen.queryByText("Searches without a result")).toBeNull();
});

test("says when the period has no data", async () => {
  await renderSpendReport({ ...FIGURES, claimCount: 0 });

  expect(
    screen.getByText("No claims were paid in this period")
  ).toBeOnTheScreen();
});

test("replaces a chart with its figures", async () => {
  await renderSpendReport();

  await pressButton("Show figures: Paid by month");

  expect(screen.getByText("Jul 2026")).toBeOnTheScreen();
});

test("loads the chosen period", async () => {
  const server = await renderSpendReport();
  const { from, to } = getPresetDateRange("previousFinancialYear");

  await pressButton(/^Dates/);
  await userEvent.press(
    screen.getByRole("radio", { name: "Last financial year" })
  );

  await waitFor(() =>
    expect(server.getCalls("getReports").at(-1).query).toEqual({ from, to })
  );
});
