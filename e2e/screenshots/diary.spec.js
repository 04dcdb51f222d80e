import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
} from "../support";

const HOUR_MS = 60 * 60 * 1000;

function postSlot(doctor, startHours, endHours, fields) {
  const getInstant = (hours) =>
    new Date(
      (Math.floor(Date.now() / HOUR_MS) + hours) * HOUR_MS
    ).toISOString();
  return doctor.api.post("/slots", {
    start: getInstant(startHours),
    end: getInstant(endHours),
    postcode: "CA11 8HX",
    ...fields,
  });
}

async function createDoctor() {
  return (await createTeam({ doctorNames: ["Asha Verma"] })).doctors[0];
}

test("diary views", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/diary");
  await page
    .getByRole("radio", { name: /available/ })
    .first()
    .waitFor();
  await captureScreen(page, "diary/week");

  await page.getByRole("tab", { name: "Month" }).click();
  await captureScreen(page, "diary/month");

  await page.getByRole("button", { name: "Clear days for leave" }).click();
  await captureScreen(page, "diary/leave");
});

test("leave", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "/diary");
  await page.getByRole("button", { name: "Clear days for leave" }).click();
  await page.getByRole("button", { name: "Clear these days" }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await captureScreen(page, "diary/week-with-leave");

  await page.getByRole("tab", { name: "Month" }).click();
  await page.getByRole("button", { name: /Leave$/ }).click();
  await captureScreen(page, "diary/cancel-leave");
});

test("editing a slot", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/diary");
  await page
    .getByRole("radio", { name: /available/ })
    .last()
    .click();
  await page
    .getByRole("button", { name: /Available$/ })
    .first()
    .click();
  await captureScreen(page, "diary/edit-slot");

  await page.getByRole("button", { name: "Delete" }).click();
  await captureScreen(page, "diary/delete-slot");
});

test("adding a slot", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "/diary", {
    permissions: [],
  });
  await page.getByText("No availability yet").waitFor();
  await captureScreen(page, "diary/empty");

  await page.getByRole("button", { name: "Add slot" }).click();
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await captureScreen(page, "diary/add-slot");

  await page.getByLabel("End time").fill("08:00");
  await page.getByRole("button", { name: "Save slot" }).click();
  await page.getByRole("button", { name: "Use my current location" }).click();
  await page.getByText("Location is turned off for Tercet").waitFor();
  await captureScreen(page, "diary/add-slot-errors");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByText("Discard your changes?").waitFor();
  await captureScreen(page, "diary/discard-prompt");
});

test("available now and an ending series", async ({ openApp }) => {
  const doctor = await createDoctor();
  await postSlot(doctor, -120, -112, { occurrenceCount: 2 });
  const page = await openApp(doctor, "/diary");
  await page.getByText("Weekly slots ending soon").waitFor();
  await page.getByRole("switch", { name: "Available now" }).click();
  await captureScreen(page, "diary/available-now-sheet");

  await page.getByRole("button", { name: "I'm available" }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await captureScreen(page, "diary/available-now");
});

test("unsynced slots", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "/diary");
  await page.getByText("No availability yet").waitFor();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Add slot" }).click();
  await page.getByRole("textbox", { name: "Postcode" }).fill("ZZ9 9ZZ");
  await page.getByRole("button", { name: "Save slot" }).click();
  const slotRow = page.getByRole("button", { name: /^09:00–17:00/ });
  await slotRow.scrollIntoViewIfNeeded();
  await captureScreen(page, "diary/pending-sync");

  await page.context().setOffline(false);
  await slotRow.getByText("Needs attention").click();
  await captureScreen(page, "diary/needs-attention");
});

test("diary states", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "about:blank");
  await captureQueryStates(page, "diary/week", {
    path: "/diary",
    apiPath: "/slots",
  });
});
