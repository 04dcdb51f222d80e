import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
} from "../support";

async function addSlotWithoutConnection(page, startTime) {
  await page.getByRole("button", { name: "Add slot" }).click();
  const nextWeek = new Date(Date.now() + 7 * 86_400_000);
  await page.getByLabel("Start date").fill(nextWeek.toISOString().slice(0, 10));
  await page.getByLabel("Start time").fill(startTime);
  await page.getByLabel("End time").fill("17:00");
  await page.getByRole("textbox", { name: "Postcode" }).fill("SE5 8AZ");
  await page.getByRole("button", { name: "Save slot" }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

test("notifications", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/notifications");
  await page
    .getByRole("button", { name: /New request/ })
    .first()
    .waitFor();
  await captureScreen(page, "shell/notifications");
});

test("notification states", async ({ openApp }) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "/notifications", {
    permissions: ["notifications"],
  });
  await page.getByText("No notifications yet").waitFor();
  await captureScreen(page, "shell/notifications-empty");
  await captureQueryStates(page, "shell/notifications", {
    path: "/notifications",
    apiPath: "/notifications",
  });
});

test("outbox", async ({ openApp }) => {
  const { doctors } = await createTeam();
  const page = await openApp(doctors[0], "/sync");
  await page.getByText("Everything is synced").waitFor();
  await captureScreen(page, "shell/outbox-empty");

  await page.getByRole("button", { name: "Back" }).click();
  await page.context().setOffline(true);
  await addSlotWithoutConnection(page, "09:00");
  await addSlotWithoutConnection(page, "13:00");
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureScreen(page, "shell/offline-banner");
  await page.getByRole("button", { name: /2 changes to sync/ }).click();
  await captureScreen(page, "shell/outbox-pending");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Discard" }).waitFor();
  await captureScreen(page, "shell/outbox-failed");
  await page.getByRole("button", { name: "Discard" }).click();
  await captureScreen(page, "shell/outbox-discard");

  await page.goto("/profile");
  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "shell/sign-out-unsynced");
});

test("navigation", async ({ openApp }) => {
  const { admin } = await createTeam();
  const page = await openApp(admin, "/unknown");
  await page.getByRole("heading", { name: "Page not found" }).waitFor();
  await captureScreen(page, "shell/not-found");

  await page.getByRole("button", { name: "Go to the home screen" }).click();
  await page.getByRole("tab", { name: "More" }).click();
  await captureScreen(page, "shell/more-tabs", {
    variantNames: ["light", "dark", "contrast", "320"],
  });

  await page.goto("/about");
  await page.getByText("Data sources").waitFor();
  await captureScreen(page, "shell/about");
});

test("launch", async ({ openApp }) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "about:blank");
  await captureQueryStates(page, "shell/launch", {
    path: "/profile",
    apiPath: "/me",
  });

  await page.getByRole("heading", { name: "Profile", level: 1 }).waitFor();
  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "shell/sign-out");
});
