import {
  createTeam,
  expect,
  PASSWORD,
  pressWithKeyboard,
  test,
  VIEWPORTS,
} from "./support";
import { createAssessment, requestBookings } from "./support/assessments";

const getHeading = (page, name) =>
  page.getByRole("heading", { name, exact: true, level: 1 });

async function requestDoctor({ amhp, doctors: [doctor] }) {
  const [booking] = await requestBookings(amhp, await createAssessment(amhp), [
    doctor,
  ]);
  return booking;
}

test("a notification arrives live and opens its target", async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openApp(team.doctors[0], "/diary");
  await getHeading(page, "Diary").waitFor();

  const booking = await requestDoctor(team);
  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await page
    .getByRole("button", { name: /New request from Eli Turner/ })
    .click();

  await expect(page).toHaveURL(`/requests/${booking.id}`);
  await expect
    .poll(() => team.doctors[0].api.get("/notifications/unread-count"))
    .toEqual({ count: 0 });
});

test("a deep link survives sign-in, and Back opens its tab", async ({
  openApp,
}) => {
  const team = await createTeam();
  const booking = await requestDoctor(team);
  const page = await openApp(null, `/requests/${booking.id}`);
  await page.waitForURL(/\/sign-in/);
  await page.reload();

  await page.getByLabel("Email").fill(team.doctors[0].email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page).toHaveURL(`/requests/${booking.id}`);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page).toHaveURL("/requests");
  await expect(page).toHaveTitle("Requests · Tercet");
});

test("the sidebar works by keyboard and with the browser's history", async ({
  openApp,
}) => {
  const { admin } = await createTeam();
  const page = await openApp(admin, "/notifications", {
    viewport: VIEWPORTS.desktop,
  });

  await pressWithKeyboard(page.getByRole("link", { name: "Members" }));
  await expect(page).toHaveURL("/members");
  await pressWithKeyboard(page.getByRole("link", { name: "Audit trail" }));
  await expect(page).toHaveURL("/audit-trail");
  await page.goBack();

  await expect(getHeading(page, "Members")).toBeVisible();
});

test("a tab that is not selected has no focusable control", async ({
  openApp,
}) => {
  const { doctors } = await createTeam();
  const page = await openApp(doctors[0], "/diary");
  const addSlotLabel = page.getByText("Add slot", { exact: true });
  await addSlotLabel.waitFor();

  await page.getByRole("tab", { name: "Requests" }).click();

  await expect(addSlotLabel).toBeHidden();
});

test("browser tabs share a session and sign out together", async ({
  openApp,
}) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "/profile");
  const otherPage = await page.context().newPage();
  await Promise.all([page.reload(), otherPage.goto("/assessments")]);
  await getHeading(otherPage, "Assessments").waitFor();

  await page.getByRole("button", { name: "Sign out" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();

  await expect(otherPage).toHaveURL("/sign-in");
  expect(await page.context().cookies()).toEqual([]);
});

test("the website stores no token and no service user data", async ({
  openApp,
}) => {
  const { amhp } = await createTeam();
  const assessment = await createAssessment(amhp);
  const page = await openApp(amhp, `/assessments/${assessment.id}`);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole("heading", { name: assessment.localRef }).waitFor();

  // The new phone number shows that the cache was stored after the assessment loaded.
  await amhp.api.patch("/me/profile", { phones: ["07700 900999"] });
  await expect.poll(readStorage).toContain("900999");

  expect(await readStorage()).not.toMatch(/LAM-20417|SE5 8AZ|eyJ/);
});

test("an uncaught error is reported without its message", async ({
  openApp,
}) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "/about");
  await page.getByText(/not an official government app/).waitFor();
  const responsePromise = page.waitForResponse("**/api/crash-reports");

  await page.evaluate(() =>
    window.dispatchEvent(
      new ErrorEvent("error", { error: new RangeError("Jo Marsh") })
    )
  );

  const response = await responsePromise;
  expect(response.status()).toBe(204);
  expect(response.request().postData()).toContain("RangeError");
  expect(response.request().postData()).not.toContain("Marsh");
});
