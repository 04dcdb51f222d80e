import { screen } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
} from "#testing";

import { buildBooking } from "../../../../dev/testing/assessmentRecords";
import { BookingScreen } from "./BookingScreen";

const details = {
  postcode: "SE5 8AZ",
  serviceUserInitials: "JM",
  localRef: "LAM-20417",
  meetingDetails: "Use the side entrance",
  otherDoctors: [{ name: "Sara Khan", phones: ["+447700900789"] }],
};

function renderBooking(fields) {
  const server = createTestServer();
  const [{ id }] = server.addRecords("/bookings", [
    buildBooking({ status: "accepted", ...fields }),
  ]);
  return renderScreen(BookingScreen, { server, params: { bookingId: id } });
}

test("shows the meeting details and the other doctor", async () => {
  await renderBooking({ details });

  expect(await screen.findByText("Use the side entrance")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Call Dr Sara Khan" })
  ).toBeOnTheScreen();
});

test("explains a filled request", async () => {
  await renderBooking({ status: "cancelled", cancellationReason: "filled" });

  expect(
    await screen.findByText("Other doctors accepted first")
  ).toBeOnTheScreen();
});

test("says when the booking is not available", async () => {
  await renderScreen(BookingScreen, { params: { bookingId: createId() } });

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});

test("confirms a phone agreement", async () => {
  const { server } = await renderBooking({
    isAgreedByPhone: true,
    isAwaitingConfirmation: true,
  });

  await pressButton("Confirm");

  expect(server.getCalls("confirmBooking")).toMatchObject([
    { body: { version: 1 } },
  ]);
});

test("requires a reason to withdraw", async () => {
  const { server } = await renderBooking({ details });
  await pressButton("Withdraw from booking");

  await pressButton("Withdraw now");

  expect(screen.getByText("Give a reason")).toBeOnTheScreen();
  expect(server.getCalls("cancelBooking")).toEqual([]);
});

test("leads from an attended booking to its claim", async () => {
  const { navigation } = await renderBooking({
    details,
    assessmentStatus: "completed",
  });

  await pressButton("Go to claim");

  expect(navigation.getCurrentRoute().name).toBe("NewClaim");
});
