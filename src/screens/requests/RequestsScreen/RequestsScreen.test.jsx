import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createTestServer,
  pressButton,
  renderApp,
  renderScreen,
  setIsOffline,
} from "#testing";

import { buildBooking } from "../../../../dev/testing/assessmentRecords";
import { RequestsScreen } from "./RequestsScreen";

function createServer(bookingsByGroup) {
  const server = createTestServer();
  server.addRecords("/bookings", Object.values(bookingsByGroup).flat());
  server.setResponse("listBookings", ({ query }) => ({
    items: bookingsByGroup[query.group] ?? [],
  }));
  return server;
}

const renderRequests = (bookingsByGroup) =>
  renderScreen(RequestsScreen, { server: createServer(bookingsByGroup) });

test("replaces the empty state when a request arrives", async () => {
  const bookingsByGroup = {};
  const { server } = await renderRequests(bookingsByGroup);
  await screen.findByText("No requests yet");
  bookingsByGroup.pending = [buildBooking()];

  await server.emitEvent("booking:requested");

  expect(await screen.findByText("Alex Morgan, AMHP")).toBeOnTheScreen();
});

test("offers one retry when the lists fail", async () => {
  const server = createTestServer();
  server.setError("listBookings", { status: 0 });

  await renderScreen(RequestsScreen, { server });

  expect(
    await screen.findByRole("button", { name: "Try again" })
  ).toBeOnTheScreen();
});

test("marks a displayed request as seen", async () => {
  const { server } = await renderRequests({ pending: [buildBooking()] });

  await waitFor(() =>
    expect(server.getCalls("markBookingSeen")).toHaveLength(1)
  );
});

test("accepts the displayed version in one tap and opens the booking", async () => {
  const { server, navigation } = await renderRequests({
    pending: [buildBooking({ version: 2 })],
  });

  await pressButton("Accept");

  expect(server.getCalls("acceptBooking")).toMatchObject([
    { body: { version: 2 } },
  ]);
  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe("Booking")
  );
});

test("does not accept a reschedule that arrives behind the note sheet", async () => {
  const booking = buildBooking();
  const bookingsByGroup = { pending: [booking] };
  const { server } = await renderRequests(bookingsByGroup);
  await pressButton("Accept with a note");
  bookingsByGroup.pending = [{ ...booking, district: "BR1", version: 2 }];
  await server.emitEvent("assessment:changed");
  await screen.findByText("BR1", { includeHiddenElements: true });

  await pressButton("Accept booking");

  expect(server.getCalls("acceptBooking")).toMatchObject([
    { body: { version: 1 } },
  ]);
});

test("says why an acceptance was refused", async () => {
  const { server } = await renderRequests({ pending: [buildBooking()] });
  server.setError("acceptBooking", { status: 409, code: "assessment_filled" });

  await pressButton("Accept");

  expect(
    await screen.findByText(/already has all the doctors/)
  ).toBeOnTheScreen();
});

test("declines with a note", async () => {
  const { server } = await renderRequests({ pending: [buildBooking()] });
  await pressButton("Decline");
  await userEvent.type(screen.getByLabelText("Note"), "In clinic");

  await pressButton("Decline request");

  expect(server.getCalls("declineBooking")).toMatchObject([
    { body: { note: "In clinic" } },
  ]);
});

test("opens a listed booking offline, with its phone number", async () => {
  const booking = buildBooking({
    status: "accepted",
    details: { postcode: "SE5 8AZ" },
  });
  await renderApp({
    server: createServer({ upcoming: [booking] }),
    path: "/requests",
  });
  await screen.findByText("Upcoming");
  await setIsOffline(true);

  await pressButton(/SE5 8AZ/);

  expect(
    await screen.findByRole("button", { name: "Call Alex Morgan" })
  ).toBeOnTheScreen();
});
