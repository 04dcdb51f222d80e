import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createTestServer, renderScreen } from "#testing";
import { HOUR_MS } from "#utils";

import { createFakeLocationService } from "../../../../dev/fakes/fakeLocationService";
import { LiveLocationReporter } from "../LiveLocationReporter";
import { LiveLocationSetting } from "./LiveLocationSetting";

async function renderDuringAvailableNow({
  permission,
  shareLiveLocation = false,
}) {
  const server = createTestServer({ user: { role: "doctor" } });
  server.setRecord("/me/profile", { id: server.user.id, shareLiveLocation });
  const [slot] = server.addRecords("/slots", [
    {
      isAvailableNow: true,
      start: new Date().toISOString(),
      end: new Date(Date.now() + HOUR_MS).toISOString(),
      version: 1,
    },
  ]);
  const location = createFakeLocationService({ permission });
  await renderScreen(
    <>
      <LiveLocationSetting />
      <LiveLocationReporter />
    </>,
    { server, services: { location } }
  );
  return { location, server, slot };
}

async function toggleSharing() {
  await userEvent.press(await screen.findByRole("switch", { disabled: false }));
}

test("turning sharing on asks for permission and runs updates until the slot ends", async () => {
  const { location, slot } = await renderDuringAvailableNow({
    permission: "undetermined",
  });

  await toggleSharing();

  await waitFor(() => expect(location.liveUpdatesEndAt).toBe(slot.end));
});

test("turning sharing off stops the updates", async () => {
  const { location, server, slot } = await renderDuringAvailableNow({
    permission: "granted",
    shareLiveLocation: true,
  });
  await waitFor(() => expect(location.liveUpdatesEndAt).toBe(slot.end));

  await toggleSharing();

  await waitFor(() => expect(server.getCalls("getProfile")).toHaveLength(2));
  expect(location.liveUpdatesEndAt).toBeNull();
});

test("a denied permission disables sharing and links to Settings", async () => {
  const { location } = await renderDuringAvailableNow({ permission: "denied" });

  await userEvent.press(
    await screen.findByRole("button", { name: "Open Settings" })
  );

  expect(location.isSettingsOpen).toBe(true);
  expect(screen.getByRole("switch")).toBeDisabled();
});
