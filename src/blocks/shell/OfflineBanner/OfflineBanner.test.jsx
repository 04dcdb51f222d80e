import NetInfo from "@react-native-community/netinfo";
import { screen } from "@testing-library/react-native";

import { renderScreen, setAppState, setIsOffline } from "#testing";

import { OfflineBanner } from "./OfflineBanner";

test("is hidden while the data is current", async () => {
  await renderScreen(<OfflineBanner />);

  expect(screen.queryByText(/last updated/)).not.toBeOnTheScreen();
});

test("appears when the device goes offline", async () => {
  await renderScreen(<OfflineBanner />);

  await setIsOffline(true);

  expect(screen.getByText("Offline · last updated just now")).toBeOnTheScreen();
});

test("appears when a refetch gets no response", async () => {
  const { server } = await renderScreen(<OfflineBanner />);
  server.setError("getCurrentUser", { status: 0 });

  await server.emitEvent("user:changed");

  expect(await screen.findByText(/^Reconnecting/)).toBeOnTheScreen();
});

test("rechecks the connection on returning to the foreground", async () => {
  await renderScreen(<OfflineBanner />);

  await setAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
