import { createTeam, createUser, expect, test } from "./support";
import { createAssessment, requestBookings } from "./support/assessments";

test("a colleague takes over an assessment with its bookings", async ({
  openApp,
}) => {
  const { organisation, amhp, doctors } = await createTeam();
  const colleague = await createUser(organisation, {
    role: "amhp",
    name: "Fay Osei",
  });
  const assessment = await createAssessment(amhp);
  await requestBookings(amhp, assessment, doctors);
  const page = await openApp(colleague, "/assessments");

  await page.getByRole("tab", { name: "Team" }).click();
  await page
    .getByRole("button", { name: `Take over ${assessment.reference}` })
    .click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Take over" })
    .click();

  await expect(
    page.getByRole("heading", { name: "JM · LAM-20417" })
  ).toBeVisible();
  await expect(page.getByText("Dr Asha Verma")).toBeVisible();
});

test("a holding power is entered in London time and runs across a clock change", async ({
  openApp,
}) => {
  const { amhp } = await createTeam({ doctorNames: [] });
  const assessment = await createAssessment(amhp);
  const page = await openApp(amhp, `/assessments/${assessment.id}`);

  await page.getByRole("button", { name: "Add a holding power" }).click();
  await page.getByRole("radio", { name: "Section 136" }).click();
  await page.getByLabel("Start date").fill("2025-10-25");
  await page.getByLabel("Start time").fill("22:00");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByText("Section 136 ended at 21:00 on 26 Oct 2025")
  ).toBeVisible();
});
