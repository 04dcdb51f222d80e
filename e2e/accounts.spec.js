import { randomInt } from "node:crypto";

import {
  createTeam,
  expect,
  PASSWORD,
  pressWithKeyboard,
  test,
  typeWithKeyboard,
} from "./support";
import {
  createDoctor,
  createUniqueEmail,
  getButton,
  getField,
  getHeading,
  submitSignIn,
  waitForLinkPath,
} from "./support/accounts";

test("acceptance check 1: a new doctor waits, then sees the tabs once verified", async ({
  openApp,
}) => {
  const gmcNumber = `0${randomInt(100_000, 1_000_000)}`;
  const { organisation, admin } = await createTeam({
    name: `Harbour Service ${gmcNumber}`,
    doctorNames: [],
  });
  const page = await openApp(null);

  await getButton(page, "Create an account").click();
  await getButton(page, "Verifying organisation: Choose").click();
  await page.getByRole("radio", { name: organisation.name }).click();
  await getField(page, "GMC number").fill(gmcNumber);
  await page.getByLabel("Section 12 approval expiry").fill("2090-06-30");
  await getField(page, "Full name").fill("Siân Hughes");
  await getField(page, "Phone number").fill("07700 900123");
  await getField(page, "Email").fill(createUniqueEmail());
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();

  await expect(getHeading(page, "Waiting for verification")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);

  const adminPage = await openApp(admin, "/members");
  await adminPage.getByRole("button", { name: "Dr Siân Hughes" }).click();
  await getButton(adminPage, "Verify").click();
  await adminPage.getByRole("checkbox", { name: "GMC register" }).click();
  await getButton(adminPage, "Confirm verification").click();

  await expect(page.getByRole("tab")).toContainText([
    "Diary",
    "Requests",
    "Claims",
    "Forms",
    "Profile",
  ]);
});

test("a rejected doctor corrects their details and applies again", async ({
  openApp,
}) => {
  const { organisation, admin } = await createTeam({ doctorNames: [] });
  const doctor = await createDoctor({
    orgId: organisation.id,
    status: "pending",
  });
  await admin.api.post(`/users/${doctor.id}/reject`, {
    reason: "Use your registered name.",
  });
  const page = await openApp(doctor);

  await getButton(page, "Correct your details").click();
  await getField(page, "Full name").fill("Asha Rani Verma");
  await getButton(page, "Apply again").click();

  await expect(getHeading(page, "Waiting for verification")).toBeVisible();
  await expect(page.getByText("Dr Asha Rani Verma")).toBeVisible();
});

test("a user signs in by keyboard and stays signed in after a reload", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openApp(null, "/profile");
  await typeWithKeyboard(getField(page, "Email"), doctor.email);
  await typeWithKeyboard(getField(page, "Password"), PASSWORD);
  await pressWithKeyboard(getButton(page, "Sign in"));
  await getHeading(page, "Profile").waitFor();

  await page.reload();

  await expect(getHeading(page, "Dr Asha Verma")).toBeVisible();
});

test("a forgotten password is reset through the emailed link", async ({
  openApp,
}) => {
  const newPassword = "teal lantern over water";
  const { email } = await createDoctor();
  const page = await openApp(null, "/forgot-password");
  await getField(page, "Email").fill(email);
  await getButton(page, "Send link").click();

  await page.goto(await waitForLinkPath(email));
  await getField(page, "New password").fill(newPassword);
  await getButton(page, "Save password").click();
  await getButton(page, "Continue").click();
  await submitSignIn(page, email, newPassword);

  await expect(getHeading(page, "Diary")).toBeVisible();
});

test("a new email address applies once its link is confirmed", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const email = createUniqueEmail();
  await doctor.api.post("/auth/change-email", { email, password: PASSWORD });
  const page = await openApp(doctor, await waitForLinkPath(email));

  await getButton(page, "Confirm email").click();

  await expect(getHeading(page, "Email confirmed")).toBeVisible();
  expect(await doctor.api.get("/me")).toMatchObject({ email });
});

test("an invited admin creates an account from the emailed link", async ({
  openApp,
}) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const email = createUniqueEmail();
  await admin.api.post("/invitations", { email });
  const page = await openApp(null, await waitForLinkPath(email));

  await getField(page, "Full name").fill("Sam Reid");
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();

  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
});

test("a profile edited offline syncs on reconnection", async ({ openApp }) => {
  const doctor = await createDoctor();
  const page = await openApp(doctor, "/profile");
  await getButton(page, "Edit profile").click();
  await page.context().setOffline(true);
  await getField(page, "Base postcode").fill("br14nf");
  await getButton(page, "Save").click();
  await expect(page.getByText("Pending sync", { exact: true })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText("Pending sync", { exact: true })).toBeHidden();
  expect(await doctor.api.get("/me/profile")).toMatchObject({
    basePostcode: "BR1 4NF",
  });
});
