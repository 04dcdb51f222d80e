import { createTeam, expect, PASSWORD } from "../support";

export const PATIENT = {
  patientName: "Siân O'Brien-Łukasiewicz",
  patientAddress: "23 Quernmore Road, London SE5 8AZ",
};
export const REASONS = {
  disorder: "Persecutory beliefs for three weeks.",
  health: "Has stopped eating.",
  informalAdmission: "Declines admission.",
};

function getToday() {
  return new Date().toLocaleDateString("en-CA", { timeZone: "Europe/London" });
}

export function getButton(page, name) {
  // A sheet's buttons follow those of the screen beneath it.
  return page.getByRole("button", { name, exact: true }).last();
}

export function getTextbox(page, name) {
  return page.getByRole("textbox", { name });
}

export function getOption(page, question, name) {
  return page
    .getByRole("radiogroup", { name: question })
    .getByRole("radio", { name, exact: true });
}

/** Creates a team with an assessment that both of its doctors have accepted. */
export async function createBookedTeam(options) {
  const team = await createTeam({ formsEnabled: true, ...options });
  const assessment = await team.amhp.api.post("/assessments", {
    postcode: "SE5 8AZ",
    scheduledAt: new Date().toISOString(),
    serviceUserInitials: "SO",
    localRef: "LAM-20417",
  });
  const { items: bookings } = await team.amhp.api.post(
    `/assessments/${assessment.id}/bookings`,
    { doctorIds: team.doctors.map(({ id }) => id) }
  );
  for (const doctor of team.doctors) {
    const booking = bookings.find(({ doctorId }) => doctorId === doctor.id);
    await doctor.api.post(`/bookings/${booking.id}/accept`, {});
  }
  return { ...team, assessment };
}

export function createDraft(user, assessment, templateCode) {
  return user.api.post("/forms", { assessmentId: assessment.id, templateCode });
}

/** Shares a complete, unsigned A4 for one doctor, or A3 for two. */
export async function shareRecommendation(doctors, assessment) {
  const [author] = doctors;
  const templateCode = doctors.length === 1 ? "A4" : "A3";
  let form = await createDraft(author, assessment, templateCode);
  await author.api.patch(`/forms/${form.id}`, {
    fields: { ...PATIENT, grounds: ["health"], reasons: REASONS },
  });
  await author.api.post(`/forms/${form.id}/share`);
  for (const doctor of doctors) {
    const practitioner = {
      userId: doctor.id,
      examinedOn: getToday(),
      hasPreviousAcquaintance: true,
    };
    form = await doctor.api.patch(`/forms/${form.id}`, {
      fields: { practitioners: [practitioner] },
    });
  }
  return form;
}

export async function signThroughApi(user, form) {
  const { confirmationToken } = await user.api.post("/auth/confirm", {
    formId: form.id,
    password: PASSWORD,
  });
  return user.api.post(`/forms/${form.id}/signatures`, {
    confirmationToken,
    version: form.version,
    isDeclarationAccepted: true,
    typedName: user.name,
  });
}

async function openSigningSheet(page) {
  await getButton(page, "Sign form").click();
  await getButton(page, "Continue to sign").click();
}

export async function drawSignature(page) {
  const pad = page.getByRole("img", { name: "Signature drawing area" });
  await pad.hover({ position: { x: 50, y: 120 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [offsetX, offsetY] of [
    [80, 40],
    [110, 120],
    [150, 70],
    [190, 110],
    [270, 80],
  ]) {
    await page.mouse.move(x + offsetX, y + offsetY, { steps: 3 });
  }
  await page.mouse.up();
}

export async function signByDrawing(page) {
  await openSigningSheet(page);
  await drawSignature(page);
  await page.getByRole("checkbox", { name: "I make this declaration" }).click();
  await page.getByLabel("Confirm with your password").fill(PASSWORD);
  await getButton(page, "Sign form").click();
  await expect(page.getByText(/^You signed Form/)).toBeVisible();
}
