import {
  createTeam,
  expect,
  listEmails,
  pressWithKeyboard,
  test as baseTest,
  typeWithKeyboard,
  VIEWPORTS,
} from "./support";
import {
  createAssessment,
  getOffsetTime,
  requestBookings,
} from "./support/assessments";
import { getButton, getVisibleText } from "./support/locators";

const test = baseTest.extend({
  /** Creates a team whose doctors are available at `postcode` until the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  createAvailableTeam: async ({}, use) => {
    const cleanups = [];
    await use(async (postcode, doctorNames) => {
      const team = await createTeam({ doctorNames });
      for (const { api } of team.doctors) {
        const { items } = await api.post("/slots", {
          postcode,
          start: getOffsetTime(-1),
          end: getOffsetTime(4),
        });
        cleanups.push(() => api.delete(`/slots/${items[0].id}`));
      }
      return team;
    });
    await Promise.all(cleanups.map((cleanup) => cleanup()));
  },
});

async function searchPostcode(page, postcode) {
  await page.getByLabel("Assessment postcode").fill(postcode);
  await page.keyboard.press("Enter");
}

async function enterServiceUser(page) {
  await page.getByLabel("Initials").fill("j.m.");
  await page.getByLabel("Local reference").fill("LAM-20417");
}

test("acceptance check 6: an accepted request books the assessment and notifies the AMHP", async ({
  openApp,
  createAvailableTeam,
}) => {
  const { amhp, doctors } = await createAvailableTeam("PE30 4ET", [
    "Asha Verma",
  ]);
  const amhpPage = await openApp(amhp, "/search");
  await searchPostcode(amhpPage, "pe304et");
  await getButton(amhpPage, "Request booking: Dr Asha Verma").click();
  await enterServiceUser(amhpPage);
  await getButton(amhpPage, "Send request").click();
  await expect(getVisibleText(amhpPage, "Booking · 0 of 2")).toBeVisible();

  const doctorPage = await openApp(doctors[0], "/requests");
  await expect(amhpPage.getByText(/^Seen · /)).toBeVisible();
  await getButton(doctorPage, "Accept").click();

  await expect(
    doctorPage.getByRole("heading", { name: "JM · LAM-20417" })
  ).toBeVisible();
  await expect(getVisibleText(amhpPage, "Booked · 1 of 2")).toBeVisible();
  await getButton(amhpPage, "Back").click();
  await getButton(amhpPage, "Notifications, 1 unread").click();
  await expect(
    amhpPage.getByRole("button", { name: "Dr Asha Verma accepted" })
  ).toBeVisible();
});

test(
  "acceptance check 7: an unanswered request expires after 30 minutes",
  { tag: "@clock" },
  async ({ openApp, setServerClockOffset }) => {
    const { amhp, doctors } = await createTeam({ doctorNames: ["Asha Verma"] });
    const assessment = await createAssessment(amhp);
    await requestBookings(amhp, assessment, doctors);
    const amhpPage = await openApp(amhp, `/assessments/${assessment.id}`);
    await expect(amhpPage.getByText(/min to reply/)).toBeVisible();

    await setServerClockOffset(30);

    // The expiry job runs every 15 seconds.
    await expect(getVisibleText(amhpPage, "Expired")).toBeVisible({
      timeout: 40_000,
    });
    await expect(getButton(amhpPage, "Ask again: Dr Asha Verma")).toBeVisible();
    const doctorPage = await openApp(doctors[0], "/requests");
    await expect(getVisibleText(doctorPage, "Expired")).toBeVisible();
  }
);

test("the first two of five doctors fill the assessment", async ({
  openApp,
  createAvailableTeam,
}) => {
  test.slow();
  const { amhp, doctors } = await createAvailableTeam("TR1 3LJ", [
    "Asha Verma",
    "Ben Carter",
    "Cara Diaz",
    "Dev Patel",
    "Eve Mason",
  ]);
  const doctorPages = [];
  for (const doctor of doctors) {
    const page = await openApp(
      doctor,
      doctorPages.length < 2 ? "/notifications" : "/requests"
    );
    await page
      .getByText(/^No (notifications|requests) yet/)
      .last()
      .waitFor();
    doctorPages.push(page);
  }
  const amhpPage = await openApp(amhp, "/search");

  await test.step("send five requests with three fields and two buttons", async () => {
    await searchPostcode(amhpPage, "TR1 3LJ");
    await getButton(amhpPage, "Ask the nearest 5").click();
    await enterServiceUser(amhpPage);
    await getButton(amhpPage, "Send 5 requests").click();
    await expect(amhpPage.getByText(/min to reply/)).toHaveCount(5);
  });

  await test.step("accept in two taps from the notification", async () => {
    for (const page of doctorPages.slice(0, 2)) {
      await page
        .getByRole("button", { name: "New request from Eli Turner" })
        .click();
      await getButton(page, "Accept").click();
    }
  });

  await expect(getVisibleText(amhpPage, "Booked · 2 of 2")).toBeVisible();
  for (const page of doctorPages.slice(2)) {
    await expect(getVisibleText(page, "Filled")).toBeVisible();
  }
  await expect
    .poll(() => listEmails(doctors[4].email), { timeout: 40_000 })
    .toHaveLength(2);
});

test("a booking is requested and accepted by keyboard alone", async ({
  openApp,
  createAvailableTeam,
}) => {
  const options = { viewport: VIEWPORTS.desktop };
  const { amhp, doctors } = await createAvailableTeam("TD15 1LT", [
    "Asha Verma",
  ]);
  const amhpPage = await openApp(amhp, "/search", options);
  await typeWithKeyboard(
    amhpPage.getByLabel("Assessment postcode"),
    "TD15 1LT\n"
  );
  await pressWithKeyboard(
    getButton(amhpPage, "Request booking: Dr Asha Verma")
  );
  await typeWithKeyboard(amhpPage.getByLabel("Initials"), "JM\n");
  await expect(amhpPage.getByLabel("Local reference")).toBeFocused();
  await amhpPage.keyboard.type("LAM-20417\n");

  const doctorPage = await openApp(doctors[0], "/requests", options);
  await pressWithKeyboard(getButton(doctorPage, "Accept"));

  await expect(getVisibleText(amhpPage, "Booked · 1 of 2")).toBeVisible();
});

test("a request that fails offline is sent once back online", async ({
  openApp,
  createAvailableTeam,
}) => {
  const { amhp } = await createAvailableTeam("SY23 1ER", ["Asha Verma"]);
  const page = await openApp(amhp, "/search");
  await searchPostcode(page, "SY23 1ER");
  await getButton(page, "Request booking: Dr Asha Verma").click();
  await enterServiceUser(page);
  await page.context().setOffline(true);
  await getButton(page, "Send request").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
    "You're offline — try again when connected"
  );

  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await getButton(page, "Send request").click();

  await expect(
    page.getByRole("heading", { name: "JM · LAM-20417" })
  ).toBeVisible();
});

test("a doctor is asked from an existing assessment without retyping it", async ({
  openApp,
  createAvailableTeam,
}) => {
  const { amhp } = await createAvailableTeam("NR31 6LA", ["Asha Verma"]);
  const assessment = await createAssessment(amhp, { postcode: "NR31 6LA" });
  const page = await openApp(amhp, `/assessments/${assessment.id}`);

  await getButton(page, "Find doctors").click();
  await getButton(page, "Request booking: Dr Asha Verma").click();
  await getButton(page, "Send request").click();

  await expect(getVisibleText(page, "Booking · 0 of 2")).toBeVisible();
  await expect(page).toHaveURL(`/assessments/${assessment.id}`);
});
