import {
  captureQueryStates,
  captureScreen,
  createTeam,
  test,
  VIEWPORTS,
} from "../support";
import {
  createAssessment,
  getOffsetTime,
  requestBookings,
} from "../support/assessments";

/** Creates a doctor with an open request, an upcoming booking and a filled request. */
async function createBusyDoctor() {
  const { amhp, doctors } = await createTeam();
  const [doctor, otherDoctor] = doctors;

  async function createRequest(fields) {
    const assessment = await createAssessment(amhp, fields);
    const [booking, otherBooking] = await requestBookings(
      amhp,
      assessment,
      doctors
    );
    await otherDoctor.api.post(`/bookings/${otherBooking.id}/accept`, {});
    return booking;
  }

  await doctor.api.patch("/me/profile", { basePostcode: "BR1 4NF" });
  const request = await createRequest({ expertise: ["camhs"] });
  const upcoming = await createRequest({
    postcode: "SE1 7EH",
    scheduledAt: getOffsetTime(6),
    meetingDetails: "Emergency department, majors. Ask for the liaison nurse.",
  });
  await doctor.api.post(`/bookings/${upcoming.id}/accept`, {});
  const filled = await createRequest({
    scheduledAt: getOffsetTime(-20),
    requiredDoctorCount: 1,
  });
  return { amhp, doctor, request, upcoming, filled };
}

test("request list", async ({ openApp }) => {
  const { doctor } = await createBusyDoctor();
  const page = await openApp(doctor, "/requests");
  await page.getByText("Other doctors accepted first").waitFor();
  await captureScreen(page, "requests/list");

  await page.setViewportSize(VIEWPORTS.desktop);
  await page.getByText("Dr Ben Carter").waitFor();
  await captureScreen(page, "requests/split", { variantNames: ["1440"] });
});

test("empty request list", async ({ openApp }) => {
  const { doctors } = await createTeam();
  const page = await openApp(doctors[0], "/requests");
  await page.getByText("No requests yet").waitFor();
  await captureScreen(page, "requests/list-empty");
  await captureQueryStates(page, "requests/list", {
    path: "/requests",
    apiPath: "/bookings",
  });
});

test("open request", async ({ openApp }) => {
  const { doctor, request } = await createBusyDoctor();
  const page = await openApp(doctor, `/requests/${request.id}`);
  await page.getByRole("button", { name: "Message Eli Turner" }).waitFor();
  await captureScreen(page, "requests/request");

  await page.getByRole("button", { name: "Decline" }).click();
  await captureScreen(page, "requests/decline-sheet");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Accept with a note" }).click();
  await captureScreen(page, "requests/accept-sheet");
});

test("accepted booking", async ({ openApp }) => {
  const { amhp, doctor, upcoming } = await createBusyDoctor();
  const page = await openApp(doctor, `/requests/${upcoming.id}`);
  await page.getByText("Dr Ben Carter").waitFor();
  await captureScreen(page, "requests/booking");

  await amhp.api.patch(`/assessments/${upcoming.assessmentId}`, {
    scheduledAt: getOffsetTime(7),
  });
  await page.getByRole("button", { name: "Confirm" }).waitFor();
  await captureScreen(page, "requests/booking-rescheduled");

  await page.getByRole("button", { name: "Withdraw" }).click();
  await page.getByRole("button", { name: "Withdraw now" }).click();
  await captureScreen(page, "requests/withdraw-sheet");
});

test("filled request", async ({ openApp }) => {
  const { doctor, filled } = await createBusyDoctor();
  const path = `/requests/${filled.id}`;
  const page = await openApp(doctor, path);
  await page.getByRole("button", { name: "Message Eli Turner" }).waitFor();
  await captureScreen(page, "requests/booking-filled");
  await captureQueryStates(page, "requests/booking", {
    path,
    apiPath: "/bookings",
  });
});
