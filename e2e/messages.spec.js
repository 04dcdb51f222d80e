import { createTeam, expect, test } from "./support";

test("a note reaches the doctor live, and a quick reply comes back", async ({
  openApp,
}) => {
  const {
    amhp,
    doctors: [doctor],
  } = await createTeam();
  const doctorPage = await openApp(doctor, "/diary");
  const amhpPage = await openApp(amhp, `/messages/${doctor.id}`);
  const input = amhpPage.getByRole("textbox", { name: "Message" });

  await input.fill("Are you free at 16:00?");
  await input.press("Enter");
  await doctorPage.getByRole("button", { name: "Messages, 1 unread" }).click();
  await doctorPage.getByRole("button", { name: /Eli Turner/ }).click();
  await doctorPage.getByRole("button", { name: "Send: On my way" }).click();

  await expect(amhpPage.getByRole("log")).toContainText("On my way");
  await expect(input).toBeEmpty();
  await expect
    .poll(() => amhp.api.get("/conversations/unread-count"))
    .toEqual({ unreadCount: 0 });
});

test("a long conversation opens at its end and loads older messages", async ({
  openApp,
}) => {
  const {
    amhp,
    doctors: [doctor],
  } = await createTeam();
  for (let number = 1; number <= 60; number += 1) {
    await amhp.api.post(`/users/${doctor.id}/messages`, {
      text: `Note ${number}.`,
    });
  }
  const page = await openApp(doctor, `/messages/${amhp.id}`);
  await expect(page.getByText("Note 60.")).toBeInViewport();

  await page.getByRole("log").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText("Note 1.")).toBeInViewport({ timeout: 250 });
  }).toPass();
});

test("a thread's text is never written to browser storage", async ({
  openApp,
}) => {
  const { amhp } = await createTeam();
  const assessment = await amhp.api.post("/assessments", {
    postcode: "SE5 8AZ",
    scheduledAt: new Date().toISOString(),
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
  });
  const path = `/assessments/${assessment.id}/messages`;
  await amhp.api.post(path, { text: "Meet on Maple Ward" });
  const page = await openApp(amhp, path);
  await page.getByText("Meet on Maple Ward").waitFor();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const initialStorage = await readStorage();

  await page.getByRole("button", { name: "Send: Thank you" }).click();

  await expect.poll(readStorage).not.toBe(initialStorage);
  expect(await readStorage()).not.toContain("Maple Ward");
});
