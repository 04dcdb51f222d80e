import { createTeam, expect, PASSWORD, test } from "./support";
import {
  createDoctor,
  enableSecondFactor,
  generateAuthenticatorCode,
  getButton,
  getField,
  getHeading,
  openIdleWarning,
  submitSignIn,
} from "./support/accounts";

test("a required second factor is set up before the tabs open", async ({
  openApp,
}) => {
  const { organisation, admin, doctors } = await createTeam();
  await admin.api.patch(`/organisations/${organisation.id}`, {
    isSecondFactorRequired: true,
  });
  const page = await openApp(doctors[0]);

  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Continue").click();
  await getButton(page, "I've saved them").click();
  const setupKey = await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).innerText();
  await getField(page, "6-digit code").fill(
    generateAuthenticatorCode(setupKey.replace(/\s/g, ""))
  );
  await getButton(page, "Turn on").click();

  await expect(getHeading(page, "Diary")).toBeVisible();
});

test("sign-in takes an authenticator code once the second factor is on", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const secret = await enableSecondFactor(doctor);
  const page = await openApp(null);

  await submitSignIn(page, doctor.email);
  await getField(page, "6-digit code").fill(
    generateAuthenticatorCode(secret, 1)
  );
  await getButton(page, "Continue").click();

  await expect(getHeading(page, "Diary")).toBeVisible();
});

test("a device that is signed out remotely returns to sign-in", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openApp(doctor, "/profile");
  await getButton(page, "Edit profile").waitFor();

  await doctor.api.delete("/me/devices");

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test.describe("idle sign-out", () => {
  const IDLE_NOTICE = "You were signed out after 30 minutes";

  test("signs out two minutes after the warning", async ({ openApp }) => {
    const page = await openIdleWarning(openApp);

    await page.clock.fastForward("02:00");

    await expect(page.getByText(IDLE_NOTICE)).toBeVisible();
    await expect.poll(() => page.context().cookies()).toEqual([]);
  });

  test("keeps the session of a user who answers the warning", async ({
    openApp,
  }) => {
    const page = await openIdleWarning(openApp);

    await getButton(page, "Stay signed in").click();
    await page.clock.fastForward("20:00");
    await page.reload();

    await expect(getButton(page, "Edit profile")).toBeVisible();
  });

  test("counts the time while the website is closed", async ({ openApp }) => {
    const page = await openIdleWarning(openApp);
    await page.goto("about:blank");

    await page.clock.fastForward("02:00");
    await page.goto("/profile");

    await expect(page.getByText(IDLE_NOTICE)).toBeVisible();
  });
});
