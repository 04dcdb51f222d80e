import {
  createBookedTeam,
  createDraft,
  drawSignature,
  getButton,
  getOption,
  getTextbox,
  PATIENT,
  shareRecommendation,
  signThroughApi,
} from "../forms/helpers";
import {
  captureQueryStates,
  captureScreen,
  getSeededUser,
  test,
  VIEWPORTS,
} from "../support";

const LONG_NAMES = ["Oluwaseun Featherstonehaugh-Adeyemi", "Ben Carter"];

async function captureWithText(page, name, text, options) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `forms/${name}`, options);
}

function openListedForm(page, name) {
  return page.getByRole("button", { name }).first().click();
}

test("forms list", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/profile");
  await captureQueryStates(page, "forms/list", {
    path: "/forms",
    apiPath: "/forms",
  });
  await page.goto("/forms");
  await captureWithText(page, "list", "Shared with me");
  await page.setViewportSize(VIEWPORTS.desktop);
  await openListedForm(page, /A3/);
  await captureWithText(page, "list-detail", "Content hash", {
    variantNames: ["1440"],
  });
});

test("new form", async ({ openApp }) => {
  const { doctors } = await createBookedTeam();
  const page = await openApp(doctors[0], "/forms");
  await captureWithText(page, "list-empty", "No forms yet");
  await getButton(page, "New form").click();
  await captureWithText(page, "new-assessment", "LAM-20417");
  await page.getByRole("button", { name: "LAM-20417" }).click();
  await captureWithText(page, "new-template", "Section 2 recommendation");
});

test("an assessment's forms", async ({ openApp }) => {
  const { doctors, assessment } = await createBookedTeam();
  await createDraft(doctors[0], assessment, "A4");
  const page = await openApp(doctors[0], `/assessments/${assessment.id}/forms`);
  await captureWithText(page, "assessment-list", "Section 2 recommendation");
});

test("recommendation steps", async ({ openApp }) => {
  const { doctors, assessment } = await createBookedTeam({
    doctorNames: LONG_NAMES,
  });
  const form = await createDraft(doctors[1], assessment, "A7");
  const page = await openApp(doctors[1], "/profile");
  const path = `/forms/${form.id}`;
  await captureQueryStates(page, "forms/form", { path, apiPath: path });
  await page.goto(path);
  await getTextbox(page, "Patient's full name").fill(PATIENT.patientName);
  for (const name of ["patient", "examination", "reasons", "treatment"]) {
    await captureWithText(page, `step-${name}`, "All answers saved");
    await getButton(page, "Continue").click();
  }
  await captureWithText(page, "check-incomplete", "things to fix");
  await getButton(page, "Share form").click();
  await captureWithText(page, "share", "Can edit and sign it");
  await getButton(page, "Cancel").click();
  await getButton(page, "More actions").click();
  await captureWithText(page, "menu", "History");
  await getButton(page, "Void form").click();
  await captureWithText(page, "void-confirm", "Void this form?");
  await getButton(page, "Void form").click();
  await captureWithText(page, "void", "Content hash");
});

test("application steps", async ({ openApp }) => {
  const { amhp, doctors, assessment } = await createBookedTeam({
    doctorNames: LONG_NAMES,
  });
  await signThroughApi(
    doctors[0],
    await shareRecommendation([doctors[0]], assessment)
  );
  const form = await createDraft(amhp, assessment, "A2");
  const page = await openApp(amhp, `/forms/${form.id}`);
  await captureWithText(page, "step-admission", "Admitting hospital");
  await getButton(page, "Continue").click();
  await getOption(page, "nearest relative", "I know who it is").click();
  await captureWithText(page, "step-relative", "All answers saved");
  await getButton(page, "Continue").click();
  await page.context().setOffline(true);
  await getButton(page, "Add one from paper").click();
  await captureWithText(page, "step-recommendations-offline", "Not saved yet");
});

test("checks and a signed application", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("AMHP"), "/forms");
  await openListedForm(page, /A2/);
  await captureWithText(page, "check", "1 thing to fix");
  await getButton(page, "Back").click();
  await openListedForm(page, /A6/);
  await captureWithText(page, "signed", "Content hash");
  await getButton(page, "More actions").click();
  await getButton(page, "Make a corrected copy").click();
  await captureWithText(page, "correct-confirm", "section 15");
});

test("joint editing and signing", async ({ openApp }) => {
  const { doctors, assessment } = await createBookedTeam({
    doctorNames: LONG_NAMES,
  });
  const form = await shareRecommendation(doctors, assessment);
  const page = await openApp(doctors[1], `/forms/${form.id}`);
  await getButton(page, "Patient").click();
  await page.context().setOffline(true);
  await getTextbox(page, "Patient's address").fill("32 Quernmore Road");
  const editedForm = await doctors[0].api.patch(`/forms/${form.id}`, {
    fields: { patientAddress: "Flat 2, 23 Quernmore Road" },
  });
  await page.context().setOffline(false);
  await captureWithText(page, "conflict", "On the form now");
  await getButton(page, "Discard mine").click();

  await signThroughApi(doctors[0], editedForm);
  await captureWithText(page, "check-joint", "Checks passed");
  await getButton(page, "Preview").click();
  await captureWithText(page, "preview", "Content hash");
  await getButton(page, "Close").click();
  await getButton(page, "Sign form").click();
  await page.getByText("Yours is the last signature").waitFor();
  await getButton(page, "Sign form").click();
  await captureWithText(page, "sign-errors", "Enter your password");
  await drawSignature(page);
  await page.getByRole("checkbox").click();
  await page.getByLabel("Confirm with your password").fill("a password");
  await captureWithText(page, "sign", "Clear");
});
