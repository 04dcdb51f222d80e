import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
  VIEWPORTS,
} from "../support";
import {
  createAssessment,
  getOffsetTime,
  requestBookings,
} from "../support/assessments";

const DOCTOR_NAMES = [
  "Asha Verma",
  "Ben Carter",
  "Sara Khan",
  "Siân O'Brien-Łukasiewicz",
];

/** Creates an assessment with an accepted, a seen, an unseen and a declined request. */
async function createBusyAssessment() {
  const { admin, amhp, doctors } = await createTeam({
    doctorNames: DOCTOR_NAMES,
  });
  const assessment = await createAssessment(amhp, {
    holdingPower: "section136",
    holdingStartedAt: getOffsetTime(-18.5),
    meetingDetails: "Place of safety suite. Use the side entrance.",
  });
  const [accepted, seen, , declined] = await requestBookings(
    amhp,
    assessment,
    doctors
  );
  await doctors[0].api.post(`/bookings/${accepted.id}/accept`, {});
  await doctors[1].api.post(`/bookings/${seen.id}/mark-seen`);
  await doctors[3].api.post(`/bookings/${declined.id}/decline`, {
    note: "In a tribunal all day",
  });
  return { admin, amhp, path: `/assessments/${assessment.id}` };
}

test("assessment lists", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("AMHP"), "/assessments");
  await page.getByText("JM · MH-20417").waitFor();
  await captureScreen(page, "assessments/list");

  await page.getByRole("tab", { name: "Team" }).click();
  const takeOverButton = page
    .getByRole("button", { name: /^Take over/ })
    .first();
  await takeOverButton.waitFor();
  await captureScreen(page, "assessments/team");

  await takeOverButton.click();
  await captureScreen(page, "assessments/take-over-sheet");
});

test("assessment beside the list", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("AMHP"), "/assessments", {
    viewport: VIEWPORTS.desktop,
  });
  await page.getByText("Dr Priya Nair").waitFor();
  await captureScreen(page, "assessments/split", { variantNames: ["1440"] });
});

test("empty assessment list", async ({ openApp }) => {
  const { amhp } = await createTeam({ doctorNames: [] });
  const page = await openApp(amhp, "/assessments");
  await page.getByText("No assessments yet").waitFor();
  await captureScreen(page, "assessments/list-empty");

  await page.getByRole("button", { name: "New assessment" }).click();
  await page.getByRole("button", { name: "Create assessment" }).click();
  await captureScreen(page, "assessments/new-sheet");
  await captureQueryStates(page, "assessments/list", {
    path: "/assessments",
    apiPath: "/assessments",
  });
});

test("assessment from open to completed", async ({ openApp }) => {
  const { amhp, path } = await createBusyAssessment();
  const page = await openApp(amhp, path);
  await page.getByText("Dr Asha Verma").waitFor();
  await captureScreen(page, "assessments/detail");

  await page.getByRole("button", { name: /^Dr Ben Carter/ }).click();
  await captureScreen(page, "assessments/doctor-sheet");
  await page.getByRole("button", { name: "Agreed by phone" }).click();
  await captureScreen(page, "assessments/agreed-by-phone-sheet");
  await page.getByRole("button", { name: "Record booking" }).click();

  await page.getByRole("button", { name: "Mark complete" }).click();
  await page.getByRole("radio", { name: "Waiting for a bed" }).click();
  await captureScreen(page, "assessments/complete-sheet");

  await page.getByRole("button", { name: "Complete assessment" }).click();
  await page.getByRole("button", { name: "Edit outcome" }).waitFor();
  await captureScreen(page, "assessments/detail-completed");
});

test("assessment as an admin", async ({ openApp }) => {
  const { admin, path } = await createBusyAssessment();
  const page = await openApp(admin, path);
  await page.getByText("Dr Asha Verma").waitFor();
  await captureScreen(page, "assessments/detail-admin");
  await captureQueryStates(page, "assessments/detail", { path, apiPath: path });
});

const MENU_ITEM_BY_SHEET = {
  edit: "Edit details",
  reschedule: "Change time or place",
  "holding-power": "Holding power",
  extension: "Record an extension",
  "phone-search": "Agreed by phone",
  cancel: "Cancel assessment",
};

for (const [sheetName, menuItem] of [
  ["menu"],
  ...Object.entries(MENU_ITEM_BY_SHEET),
]) {
  test(`assessment ${sheetName} sheet`, async ({ openApp }) => {
    const { amhp, path } = await createBusyAssessment();
    const page = await openApp(amhp, path);
    await page.getByRole("button", { name: "More actions" }).click();
    if (menuItem) await page.getByRole("button", { name: menuItem }).click();
    await captureScreen(page, `assessments/${sheetName}-sheet`);
  });
}

test("request booking sheet", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("AMHP"), "/search");
  await page.getByLabel("Assessment postcode").fill("SE5 8AZ");
  await page.getByRole("button", { name: /^Ask the nearest/ }).click();
  await page.getByText("Which assessment is it for?").waitFor();
  await captureScreen(page, "assessments/request-sheet");
});
