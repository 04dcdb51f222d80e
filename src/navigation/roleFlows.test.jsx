import { screen, userEvent } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  fillFields,
  pressButton,
  renderApp,
} from "#testing";

import {
  buildAssessment,
  buildBooking,
} from "../../dev/testing/assessmentRecords";
import { buildClaim } from "../../dev/testing/claimRecords";

const ORIGIN = {
  postcode: "SE5 8AZ",
  lat: 51.47,
  lng: -0.09,
  areaName: "Southwark",
};

test("an AMHP searches, requests a doctor and arrives at the assessment", async () => {
  const server = createTestServer({ user: { role: "amhp" } });
  const doctor = { doctorId: createId(), name: "Sam Ward", isApproved: true };
  server.setResponse("lookUpPostcode", ORIGIN);
  server.setResponse("searchDoctors", { items: [doctor], origin: ORIGIN });
  server.setResponse("createAssessment", ({ body }) =>
    server.setRecord(`/assessments/${body.id}`, buildAssessment(body))
  );
  await renderApp({ server });

  await fillFields({ "Assessment postcode": "se58az" });
  await pressButton(/^Request booking/);
  await fillFields({ Initials: "j.m.", "Local reference": "LAM-1" });
  await pressButton("Send request");

  expect(
    await screen.findByRole("heading", { name: "JM · LAM-1" })
  ).toBeOnTheScreen();
  expect(server.getCalls("requestBookings")).toMatchObject([
    { body: { doctorIds: [doctor.doctorId] } },
  ]);
});

test("a doctor opens a request from its notification and accepts it", async () => {
  const server = createTestServer({ user: { role: "doctor" } });
  const [booking] = server.addRecords("/bookings", [buildBooking()]);
  server.addRecords("/notifications", [
    {
      type: "bookingRequested",
      targetPath: `/requests/${booking.id}`,
      params: booking,
    },
  ]);
  await renderApp({ server });

  await pressButton("Notifications");
  await pressButton(/New request from Alex Morgan/);
  await pressButton("Accept");

  expect(server.getCalls("acceptBooking")).toMatchObject([
    { params: { booking_id: booking.id } },
  ]);
});

test("an admin opens the inbox and approves a claim", async () => {
  const server = createTestServer({ user: { role: "admin" } });
  const [claim] = server.addRecords("/claims", [buildClaim()]);
  await renderApp({ server, path: "/members" });

  await userEvent.press(await screen.findByRole("tab", { name: "Claims" }));
  await pressButton("Select unflagged");
  await pressButton(/^Approve 1 claim/);
  await pressButton("Approve claim");

  expect(server.getCalls("approveClaims")).toMatchObject([
    { body: { claims: [{ id: claim.id }] } },
  ]);
});
