import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
} from "../support";

const LONG_NAME = "Siân Oluwadamilola O'Brien-Łukasiewicz";

const getButton = (page, name) => page.getByRole("button", { name }).first();

async function openSearch(openApp, postcode) {
  const page = await openApp(await getSeededUser("AMHP"), "/search");
  await page.getByLabel("Assessment postcode").fill(postcode);
  await page.getByLabel("Assessment postcode").blur();
  return page;
}

async function openMap(page) {
  await page.getByRole("tab", { name: "Map" }).click();
  // The coastline loads last.
  await page.locator(".leaflet-tile-pane path").first().waitFor();
}

test("search results and selection", async ({ openApp }) => {
  const page = await openSearch(openApp, "SE5 8AZ");
  await openMap(page);
  await page.getByRole("tab", { name: "List" }).click();
  await captureScreen(page, "search/results");

  await getButton(page, "Select").click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "search/selection");
});

test("search map", async ({ openApp }) => {
  const page = await openSearch(openApp, "SE5 8AZ");
  await openMap(page);
  await captureScreen(page, "search/map");

  await getButton(page, /miles away/).click();
  await captureScreen(page, "search/map-doctor");
});

test("search sheets", async ({ openApp }) => {
  const page = await openSearch(openApp, "");
  await captureScreen(page, "search/start");

  for (const name of ["Time", "Distance", "Filters"]) {
    await getButton(page, name).click();
    await page.getByRole("dialog").waitFor();
    await captureScreen(page, `search/${name.toLowerCase()}`);
    await getButton(page, "Show doctors").click();
  }
});

test("search without a match", async ({ openApp }) => {
  const page = await openSearch(openApp, "SE5 8AZ");
  await openMap(page);
  await page.getByLabel("Assessment postcode").fill("ZZ1 1ZZ");
  await page.getByText("We can't find that postcode").waitFor();
  await captureScreen(page, "search/unknown-postcode");

  await page.getByLabel("Assessment postcode").fill("SS0 0RY");
  await getButton(page, "Widen to").waitFor();
  await captureScreen(page, "search/empty");
});

test("search states", async ({ openApp }) => {
  const { amhp } = await createTeam({ doctorNames: [] });
  const assessment = await amhp.api.post("/assessments", {
    postcode: "SE5 8AZ",
    scheduledAt: new Date().toISOString(),
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
  });

  await captureQueryStates(await openApp(amhp), "search/assessment", {
    path: `/search?assessmentId=${assessment.id}`,
    apiPath: "/doctors",
  });
});

test("doctor", async ({ openApp }) => {
  const page = await openSearch(openApp, "SE5 8AZ");
  await getButton(page, /^Dr .* Available/).click();
  await page.getByText("GMC number").waitFor();
  await captureScreen(page, "search/doctor");

  await captureQueryStates(page, "search/doctor", {
    path: page.url(),
    apiPath: "/doctors",
  });
});

test("search by name", async ({ openApp }) => {
  const { amhp } = await createTeam({ doctorNames: [LONG_NAME] });
  const page = await openApp(amhp, "/doctors");
  await page.getByLabel("Doctor's name").fill("oluwadamilola");
  await getButton(page, LONG_NAME).waitFor();
  await captureScreen(page, "search/by-name");

  await page.getByLabel("Doctor's name").fill("zzz");
  await page.getByText("No doctor has that name").waitFor();
  await captureScreen(page, "search/by-name-empty");
});
