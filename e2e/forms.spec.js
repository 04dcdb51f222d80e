import { readFile } from "node:fs/promises";

import {
  createBookedTeam,
  createDraft,
  getButton,
  getOption,
  getTextbox,
  PATIENT,
  REASONS,
  shareRecommendation,
  signByDrawing,
} from "./forms/helpers";
import {
  createTeam,
  expect,
  PASSWORD,
  pressWithKeyboard,
  test,
  typeWithKeyboard,
  VIEWPORTS,
} from "./support";

const getFormsTab = (page) => page.getByRole("tab", { name: "Forms" });
const continueToNextStep = (page) => getButton(page, "Continue").click();

async function downloadPdf(page, buttonName) {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), "latin1");
}

async function startForm(page, templateCode) {
  await getButton(page, "New form").click();
  await page
    .getByRole("button", { name: new RegExp(`^${templateCode}`) })
    .click();
  await expect(page.getByText(/^Step 1 of/)).toBeVisible();
}

async function fillPatient(page) {
  await getTextbox(page, "Patient's full name").fill(PATIENT.patientName);
  await getTextbox(page, "Patient's address").fill(PATIENT.patientAddress);
}

async function completeRecommendation(page, templateCode) {
  await continueToNextStep(page);
  await getButton(page, "Today").click();
  await getOption(page, "Did you know the patient", "No").click();
  await continueToNextStep(page);
  await getTextbox(page, "mental disorder").fill(REASONS.disorder);
  await page.getByRole("checkbox", { name: "For their own health" }).click();
  await getTextbox(page, "for their own health").fill(REASONS.health);
  await getTextbox(page, "informally").fill(REASONS.informalAdmission);
  if (templateCode === "A8") {
    await getTextbox(page, "another way").fill("Home treatment has failed.");
    await continueToNextStep(page);
    await getTextbox(page, "Which hospitals").fill("Larkfield Hospital");
  }
  await continueToNextStep(page);
  await signByDrawing(page);
}

async function completeApplication(page, relativeAnswers) {
  await getButton(page, "Today").click();
  await getTextbox(page, "Admitting hospital").fill("Larkfield Hospital");
  await getTextbox(page, "Hospital's address").fill("1 Larkfield Way");
  await continueToNextStep(page);
  await getOption(page, "nearest relative", "I know who it is").click();
  await getTextbox(page, "Their full name").fill("Tomasz Wren");
  await getTextbox(page, "Their address").fill("4 Mill Lane, Leeds");
  for (const [question, answer] of Object.entries(relativeAnswers)) {
    await getOption(page, question, answer).click();
  }
  await continueToNextStep(page);
  await getTextbox(page, "a doctor who knew").fill("Her GP was not on call.");
  await continueToNextStep(page);
  await getTextbox(page, "you are acting for").fill("Riverside Council");
  await continueToNextStep(page);
  await signByDrawing(page);
}

/** Returns local, session and IndexedDB storage, and cookies, as one string. */
async function readBrowserStorage(page) {
  return JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);
}

test("acceptance check 10: there is no Forms tab when forms are disabled", async ({
  openApp,
}) => {
  const { amhp } = await createTeam({ formsEnabled: false, doctorNames: [] });

  const page = await openApp(amhp);

  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
  await expect(getFormsTab(page)).toBeHidden();
});

test("switching forms off hides the tab without a reload", async ({
  openApp,
}) => {
  const { organisation, admin, amhp } = await createTeam({
    formsEnabled: true,
    doctorNames: [],
  });
  const page = await openApp(amhp, "/forms");
  await expect(getFormsTab(page)).toBeVisible();

  await admin.api.patch(`/organisations/${organisation.id}`, {
    formsEnabled: false,
  });

  await expect(getFormsTab(page)).toBeHidden();
});

test("acceptance check 11: two signatures lock a form and make its PDF", async ({
  openApp,
}) => {
  const { doctors, assessment } = await createBookedTeam();
  const form = await shareRecommendation(doctors, assessment);
  const firstPage = await openApp(doctors[0], `/forms/${form.id}`);
  const secondPage = await openApp(doctors[1], `/forms/${form.id}`);

  await signByDrawing(firstPage);
  await expect(secondPage.getByText("Change your answers")).toBeHidden();
  await signByDrawing(secondPage);

  await expect(firstPage.getByText("Signed and locked")).toBeVisible();
  await expect(firstPage.getByRole("textbox")).toHaveCount(0);
  expect(await downloadPdf(firstPage, "Export PDF")).toMatch(/^%PDF/);
});

for (const { section, recommendation, application, relativeAnswers } of [
  {
    section: 2,
    recommendation: "A4",
    application: "A2",
    relativeAnswers: { "Have you told them": "Yes" },
  },
  {
    section: 3,
    recommendation: "A8",
    application: "A6",
    relativeAnswers: {
      "Have you consulted": "Yes",
      "Have they objected": "No",
    },
  },
]) {
  test(`a team completes a full section ${section} set`, async ({
    openApp,
  }) => {
    test.slow();
    const { amhp, doctors, assessment } = await createBookedTeam();
    const path = `/assessments/${assessment.id}/forms`;

    for (const doctor of doctors) {
      const doctorPage = await openApp(doctor, path);
      await startForm(doctorPage, recommendation);
      // The later forms are pre-filled from the first.
      if (doctor === doctors[0]) await fillPatient(doctorPage);
      await completeRecommendation(doctorPage, recommendation);
    }
    const page = await openApp(amhp, path);
    await startForm(page, application);
    await completeApplication(page, relativeAnswers);

    await expect(page.getByText(/^Admit by/)).toBeVisible();
    await expect(page.getByText(PATIENT.patientName)).toBeVisible();
    const pdf = await downloadPdf(page, "Export with recommendations");
    expect(pdf.match(/\/Type \/Page\b/g).length).toBeGreaterThanOrEqual(3);
    expect(await readBrowserStorage(page)).not.toMatch(/ukasiewicz|Quernmore/);
  });
}

test("a doctor signs by keyboard alone", async ({ openApp }) => {
  const { doctors, assessment } = await createBookedTeam();
  const form = await shareRecommendation([doctors[0]], assessment);
  const page = await openApp(doctors[0], `/forms/${form.id}`, {
    viewport: VIEWPORTS.desktop,
  });

  await pressWithKeyboard(getButton(page, "Sign form"));
  await pressWithKeyboard(getButton(page, "Continue to sign"));
  await pressWithKeyboard(getButton(page, "Type my name instead"));
  await typeWithKeyboard(getTextbox(page, "Type your full name"), "Asha Verma");
  await pressWithKeyboard(page.getByRole("checkbox"), "Space");
  await typeWithKeyboard(
    page.getByLabel("Confirm with your password"),
    PASSWORD
  );
  await page.keyboard.press("Enter");

  await expect(page.getByText("Signed and locked")).toBeVisible();
});

test("text typed offline stays out of browser storage and saves on reconnection", async ({
  openApp,
}) => {
  const { doctors, assessment } = await createBookedTeam();
  const form = await createDraft(doctors[0], assessment, "A4");
  const page = await openApp(doctors[0], `/forms/${form.id}`);
  await expect(page.getByText("All answers saved")).toBeVisible();

  await page.context().setOffline(true);
  await fillPatient(page);
  await expect(page.getByText("it will keep trying")).toBeVisible();
  expect(await readBrowserStorage(page)).not.toMatch(/ukasiewicz|Quernmore/);
  await page.context().setOffline(false);

  await expect(page.getByText("All answers saved")).toBeVisible();
  const savedForm = await doctors[0].api.get(`/forms/${form.id}`);
  expect(savedForm.fields).toMatchObject(PATIENT);
});

test("two doctors who change one answer are asked which to keep", async ({
  openApp,
}) => {
  const { doctors, assessment } = await createBookedTeam();
  const form = await shareRecommendation(doctors, assessment);
  const page = await openApp(doctors[0], `/forms/${form.id}`);
  await getButton(page, "Reasons").click();
  await page.context().setOffline(true);
  await getTextbox(page, "for their own health").fill("Dehydrated.");
  await getTextbox(page, "informally").fill("Lacks capacity.");

  await doctors[1].api.patch(`/forms/${form.id}`, {
    version: form.version,
    fields: { reasons: { health: "Losing weight." } },
  });
  await page.context().setOffline(false);

  await expect(page.getByText("Losing weight.")).toBeVisible();
  await getButton(page, "Discard mine").click();
  await expect(page.getByText("All answers saved")).toBeVisible();
  const savedForm = await doctors[0].api.get(`/forms/${form.id}`);
  expect(savedForm.fields.reasons).toMatchObject({
    health: "Losing weight.",
    informalAdmission: "Lacks capacity.",
  });
});
