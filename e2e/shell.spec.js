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

async function signOut(page) {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
}

function waitForSocketConnection(page) {
  // "40" starts Socket.IO's CONNECT packet.
  return new Promise((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => {
        if (String(payload).startsWith("40")) resolve();
      })
    )
  );
}

/** Headless Chromium shows no notifications, so this records them. */
function installFakeNotificationApi() {
  window.shownNotifications = [];
  window.Notification = class {
    static permission = "granted";
    constructor(title) {
      this.title = title;
      window.shownNotifications.push(this);
    }
    close() {}
  };
}

test("a browser notification opens its target", async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.doctors[0], "/diary", {
    viewport: VIEWPORTS.desktop,
    isMobile: false,
  });
  await getHeading(page, "Diary").waitFor();
  await page.addInitScript(installFakeNotificationApi);
  const connection = waitForSocketConnection(page);
  await page.reload();
  await Promise.all([connection, getHeading(page, "Diary").waitFor()]);
  const booking = await requestDoctor(team);
  await page.waitForFunction(() => window.shownNotifications.length === 1);

  await page.evaluate(() => window.shownNotifications[0].onclick());

  await expect(page).toHaveURL(`/requests/${booking.id}`);
});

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

  await signOut(page);

  await expect(otherPage).toHaveURL("/sign-in");
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test("a session that ended offline is revoked on reconnection", async ({
  openApp,
}) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "/profile");
  const countDevices = async () =>
    (await amhp.api.get("/me/devices")).items.length;
  const deviceCount = await countDevices();
  await page.getByRole("button", { name: "Sign out" }).waitFor();
  await page.context().setOffline(true);
  await signOut(page);
  await page.waitForURL("/sign-in");

  await page.context().setOffline(false);

  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect(await countDevices()).toBe(deviceCount - 1);
});

test("browser tabs list the same queued write and send it once", async ({
  openApp,
}) => {
  const { doctors } = await createTeam();
  const page = await openApp(doctors[0], "/diary");
  const otherPage = await page.context().newPage();
  await otherPage.goto("/sync");
  await otherPage.getByText("Everything is synced").waitFor();
  const writes = [];
  page.context().on("requestfinished", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/slots"))
      writes.push(request);
  });
  await page.getByRole("button", { name: "Add slot" }).click();
  await page.context().setOffline(true);
  const nextMonth = new Date(Date.now() + 30 * 24 * 60 * 60_000);
  await page
    .getByLabel("Start date")
    .fill(nextMonth.toISOString().slice(0, 10));
  await page.getByLabel("Start time").fill("09:00");
  await page.getByLabel("End time").fill("17:00");
  await page.getByRole("textbox", { name: "Postcode" }).fill("SE5 8AZ");
  await page.getByRole("button", { name: "Save slot" }).click();
  await otherPage.getByText("Pending sync").waitFor();

  await page.context().setOffline(false);

  await expect(otherPage.getByText("Everything is synced")).toBeVisible();
  expect(writes).toHaveLength(1);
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
