import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

import {
  VIEWPORTS,
  createTeam,
  expect,
  pressWithKeyboard,
  test,
} from "./support";

dayjs.extend(utc);
dayjs.extend(timezone);

// Each test has a town of its own, whose two postcodes are 5.0 miles apart.
const TOWNS = {
  dorchester: { origin: "DT1 2JY", slot: "DT2 8GD" },
  exeter: { origin: "EX2 5DW", slot: "EX5 7EH" },
  hastings: { origin: "TN34 1BA", slot: "TN33 0LJ" },
  hereford: { origin: "HR1 2ER", slot: "HR1 4HP" },
  ipswich: { origin: "IP4 5PD", slot: "IP10 0LW" },
  scarborough: { origin: "YO12 6QL", slot: "YO13 0BP" },
};
const EMPTY_TEXT = "No doctors match; widen the radius or time";
const LONDON = "Europe/London";

const getLondonDate = (dayOffset) =>
  dayjs().tz(LONDON).add(dayOffset, "day").format("YYYY-MM-DD");

/** Creates a team whose doctors are available tomorrow from 09:00 to 17:00. */
async function createAvailableTeam(town, doctorNames = ["Asha Verma"]) {
  const team = await createTeam({ doctorNames });
  const date = getLondonDate(1);
  const [start, end] = ["09:00", "17:00"].map((time) =>
    dayjs.tz(`${date} ${time}`, LONDON).toISOString()
  );
  for (const doctor of team.doctors) {
    await doctor.api.post("/slots", { start, end, postcode: town.slot });
  }
  return { ...team, date, start };
}

async function searchAtTenOClock(page, town, date) {
  await page.getByRole("button", { name: "Time needed: Now" }).click();
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByLabel("Time", { exact: true }).fill("10:00");
  await page.getByRole("button", { name: "Show doctors" }).click();
  await page.getByLabel("Assessment postcode").fill(town.origin);
}

const getResult = (page) =>
  page.getByRole("button", { name: /^Dr Asha Verma Available/ });

test("acceptance check 4: a doctor 5 miles away is listed at 5.0 miles", async ({
  openApp,
}) => {
  const { amhp, date } = await createAvailableTeam(TOWNS.dorchester);
  const page = await openApp(amhp, "/search");

  await searchAtTenOClock(page, TOWNS.dorchester, date);

  await expect(getResult(page)).toHaveAccessibleName(/09:00–17:00 5\.0 miles/);
});

test("acceptance check 5: a doctor whose approval expired yesterday is absent", async ({
  openApp,
}) => {
  const { amhp, doctors, date } = await createAvailableTeam(TOWNS.exeter);
  await doctors[0].api.patch("/me/profile", {
    s12ExpiryDate: getLondonDate(-1),
  });
  const page = await openApp(amhp, "/search");

  await searchAtTenOClock(page, TOWNS.exeter, date);

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await expect(page.getByText("Dr Asha Verma")).toBeHidden();
});

test("an empty search at the current location leads to the next time with a match", async ({
  openApp,
}) => {
  const { amhp } = await createAvailableTeam(TOWNS.hastings);
  const page = await openApp(amhp, "/search", {
    geolocation: { latitude: 50.858, longitude: 0.578 },
    permissions: ["geolocation"],
  });
  await page.getByRole("button", { name: "Use my current location" }).click();

  await page.getByRole("button", { name: "09:00 The next time" }).click();

  await expect(getResult(page)).toBeVisible();
});

test("a search that failed offline runs on reconnection", async ({
  openApp,
}) => {
  const { amhp, date } = await createAvailableTeam(TOWNS.hereford);
  const page = await openApp(amhp, "/search");
  await page.getByLabel("Assessment postcode").waitFor();
  await page.context().setOffline(true);
  await searchAtTenOClock(page, TOWNS.hereford, date);
  await page.getByText("You're offline — try again when connected").waitFor();

  await page.context().setOffline(false);

  await expect(getResult(page)).toBeVisible();
});

test("a pin on the website's map opens its doctor", async ({ openApp }) => {
  const { amhp, date } = await createAvailableTeam(TOWNS.ipswich);
  const page = await openApp(amhp, "/search", { viewport: VIEWPORTS.desktop });
  await searchAtTenOClock(page, TOWNS.ipswich, date);
  const map = page.getByRole("region", { name: "Map of doctors" });
  await map.getByText("Felixstowe").waitFor();

  await map
    .getByRole("button", { name: "Dr Asha Verma, 5.0 miles away" })
    .click();

  await expect(
    map.getByRole("button", { name: "Request booking: Dr Asha Verma" })
  ).toBeVisible();
});

test("selected doctors are asked by keyboard alone, then marked as asked", async ({
  openApp,
}) => {
  const names = ["Asha Verma", "Ben Carter", "Cleo Dunn"];
  const { amhp, start } = await createAvailableTeam(TOWNS.scarborough, names);
  const assessment = await amhp.api.post("/assessments", {
    postcode: TOWNS.scarborough.origin,
    scheduledAt: start,
    serviceUserInitials: "JM",
    localRef: "SCA-1",
  });
  const page = await openApp(amhp, `/search?assessmentId=${assessment.id}`);
  const pressByRole = (role, name, key) =>
    pressWithKeyboard(page.getByRole(role, { name }), key);

  await pressByRole("button", "Select");
  await pressByRole("checkbox", "Asha Verma", "Space");
  await pressByRole("checkbox", "Cleo Dunn", "Space");
  await pressByRole("button", "Ask 2 doctors");
  await pressByRole("button", /^Send/);
  await pressByRole("button", "Back");

  await expect(page.getByRole("button", { name: /miles Asked/ })).toHaveCount(
    2
  );
});
