import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
} from "#testing";

import { HistoryScreen } from "../HistoryScreen";
import { MyActivityScreen } from "../MyActivityScreen";
import { AuditTrailScreen } from "./AuditTrailScreen";

const SUSPENSION = {
  action: "user.suspended",
  entity: "user",
  at: "2026-07-01T08:30:00Z",
  actorName: "Jo Bennett",
  actorRole: "admin",
  subjectName: "Victor Lang",
  subjectRole: "doctor",
};

async function renderEntries(Screen, entries, params) {
  const server = createTestServer({ user: { role: "admin" } });
  server.addRecords("/audit-entries", entries);
  await renderScreen(Screen, { server, params });
  return server;
}

function expectLatestQuery(server, query) {
  return waitFor(() =>
    expect(server.getCalls("listAuditEntries").at(-1)).toMatchObject({ query })
  );
}

test("words an entry with its London time, actor and subject", async () => {
  await renderEntries(AuditTrailScreen, [SUSPENSION]);

  expect(await screen.findByText("Suspended an account")).toBeOnTheScreen();
  expect(
    screen.getByText("09:30 · Jo Bennett · Dr Victor Lang")
  ).toBeOnTheScreen();
});

test("hides the code of an action that this version cannot word", async () => {
  await renderEntries(AuditTrailScreen, [
    { ...SUSPENSION, action: "rota.published", entity: "rota" },
  ]);

  expect(await screen.findByText("Other activity")).toBeOnTheScreen();
});

test("filters by kind of activity", async () => {
  const server = await renderEntries(AuditTrailScreen, []);
  await screen.findByText("No activity to show");

  await pressButton("All activity");
  await userEvent.press(screen.getByRole("checkbox", { name: "Assessments" }));

  await expectLatestQuery(server, { entity: ["assessment", "booking"] });
});

test("asks for a start date before applying custom dates", async () => {
  await renderEntries(AuditTrailScreen, []);
  await screen.findByText("No activity to show");

  await pressButton("Dates: Any time");
  await pressButton("Use these dates");

  expect(await screen.findAllByText("Choose a date")).toHaveLength(2);
});

test("History lists the entries of its record", async () => {
  const entityId = createId();

  const server = await renderEntries(HistoryScreen, [], {
    entity: "claim",
    entityId,
  });

  await expectLatestQuery(server, { scope: "claim", entityId });
});

test("My activity lists only an admin's own entries", async () => {
  const server = await renderEntries(MyActivityScreen, []);

  await expectLatestQuery(server, { scope: "own" });
});
