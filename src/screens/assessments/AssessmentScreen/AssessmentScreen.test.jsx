import { screen, userEvent } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
  setIsOffline,
} from "#testing";

import {
  buildAssessment,
  buildBooking,
  getOffsetTime,
} from "../../../../dev/testing/assessmentRecords";
import { AssessmentScreen } from "./AssessmentScreen";

async function renderAssessment(fields, role = "amhp") {
  const server = createTestServer({ user: { role } });
  const amhpId = role === "amhp" ? server.user.id : createId();
  const [assessment] = server.addRecords("/assessments", [
    buildAssessment({ amhpId, ...fields }),
  ]);
  const view = await renderScreen(AssessmentScreen, {
    server,
    params: { assessmentId: assessment.id },
  });
  await screen.findByText("JM · LAM-20417");
  return { ...view, assessment };
}

function buildHoldingFields() {
  return {
    holdingPower: "section136",
    holdingStartedAt: getOffsetTime(-1110),
    deadlineAt: getOffsetTime(330),
    extendableUntil: getOffsetTime(330),
  };
}

test.each([
  [{}, /^Sent · \d+ min to reply$/],
  [{ seenAt: getOffsetTime(0) }, /^Seen · \d+ min to reply$/],
  [{ createdAt: getOffsetTime(-3) }, "Not seen yet. Try calling."],
  [{ expiresAt: getOffsetTime(0) }, "Expired"],
  [{ status: "declined", note: "In clinic" }, "“In clinic”"],
  [
    { status: "accepted", isAwaitingConfirmation: true },
    "Waiting for them to confirm",
  ],
])("shows a booking's progress (%#)", async (fields, expected) => {
  await renderAssessment({ bookings: [buildBooking(fields)] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("keeps the countdown and phone numbers when a refetch fails offline", async () => {
  const { server } = await renderAssessment({
    ...buildHoldingFields(),
    bookings: [buildBooking()],
  });
  await setIsOffline(true);

  await server.emitEvent("assessment:changed");

  expect(screen.getByText(/^5 h \d+ min left$/)).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Call Dr Priya Nair" })
  ).toBeOnTheScreen();
});

test("hides the assessment once a colleague has taken it over", async () => {
  const { server } = await renderAssessment();
  server.setError("getAssessment", { status: 404, code: "not_found" });

  await server.emitEvent("assessment:changed");

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
  expect(screen.queryByText("JM · LAM-20417")).toBeNull();
});

test("offers an admin no actions", async () => {
  await renderAssessment({}, "admin");

  expect(
    screen.queryByRole("button", {
      name: /Mark complete|More actions|Find doctors|Messages/,
    })
  ).toBeNull();
});

test("asks again after an expiry", async () => {
  const booking = buildBooking({ status: "expired" });
  const { server } = await renderAssessment({ bookings: [booking] });

  await pressButton("Ask again: Dr Priya Nair");

  expect(server.getCalls("requestBookings")).toMatchObject([
    { body: { doctorIds: [booking.doctorId] } },
  ]);
});

test("completes with the outcome and without the absent doctor", async () => {
  const bookings = [
    buildBooking({ status: "accepted" }),
    buildBooking({ status: "accepted", doctorName: "Sara Khan" }),
  ];
  const { server } = await renderAssessment({ bookings });
  await pressButton("Mark complete");
  await userEvent.press(screen.getByRole("radio", { name: "Section 2" }));
  await userEvent.press(screen.getByRole("checkbox", { name: "Dr Sara Khan" }));

  await pressButton("Complete assessment");

  expect(server.getCalls("completeAssessment")[0].body).toEqual({
    outcome: "section2",
    attendedDoctorIds: [bookings[0].doctorId],
    suggestedPayerId: null,
  });
});

test("cancels with the doctors who have travelled", async () => {
  const booking = buildBooking({ status: "accepted" });
  const { server } = await renderAssessment({ bookings: [booking] });
  await pressButton("More actions");
  await pressButton("Cancel assessment");
  await userEvent.press(
    screen.getByRole("checkbox", { name: "Dr Priya Nair" })
  );

  await pressButton("Yes, cancel assessment");

  expect(server.getCalls("cancelAssessment")).toMatchObject([
    { body: { travelledDoctorIds: [booking.doctorId] } },
  ]);
});

test("leaves an unchanged time out of a reschedule", async () => {
  const { server } = await renderAssessment();
  await pressButton("More actions");
  await pressButton("Change time or place");
  await userEvent.press(screen.getByRole("radio", { name: "3 h" }));

  await pressButton("Save");

  expect(server.getCalls("updateAssessment")[0].body).toEqual({
    postcode: "SE5 8AZ",
    durationMinutes: 180,
    version: 1,
  });
});

test("requires the start time of a holding power", async () => {
  const { server } = await renderAssessment();
  await pressButton(/Add a holding power/);
  await userEvent.press(screen.getByRole("radio", { name: "Section 136" }));

  await pressButton("Save");

  expect(
    screen.getByRole("alert", { name: "Choose a time" })
  ).toBeOnTheScreen();
  expect(server.getCalls("updateAssessment")).toEqual([]);
});

test("records an extension with its ground", async () => {
  const { server } = await renderAssessment(buildHoldingFields());
  await pressButton("More actions");
  await pressButton("Record an extension");
  await userEvent.type(screen.getByLabelText("Extra hours"), "6");
  await userEvent.press(screen.getByRole("checkbox"));

  await pressButton("Save");

  expect(server.getCalls("extendHoldingPower")).toMatchObject([
    { body: { hours: 6, isGroundConfirmed: true } },
  ]);
});

test("records a phone agreement after completion with a doctor found by name", async () => {
  const doctorId = createId();
  const { server } = await renderAssessment({
    status: "completed",
    outcome: "section2",
  });
  server.setRecord("/doctors", {
    items: [{ doctorId, name: "Sara Khan", isApproved: true }],
  });
  await pressButton("More actions");
  await pressButton("Agreed by phone");
  await userEvent.type(screen.getByLabelText("Doctor's name"), "khan");
  await userEvent.press(
    await screen.findByRole("radio", { name: "Dr Sara Khan" })
  );

  await pressButton("Record booking");

  expect(server.getCalls("recordPhoneBooking")).toMatchObject([
    { body: { doctorId } },
  ]);
});
