import { captureScreen, createTeam, test } from "../support";

test("app lock", async ({ openApp }) => {
  const { amhp } = await createTeam();
  const page = await openApp(amhp, "about:blank");
  // Only a phone offers this setting.
  await page.addInitScript(() => {
    const preferences = { state: { isAppLockEnabled: true }, version: 1 };
    localStorage.setItem("tercet:preferences", JSON.stringify(preferences));
  });
  await page.goto("/");
  await page.getByRole("button", { name: "Unlock" }).waitFor();
  await captureScreen(page, "device/app-lock");
});

// The crash is logged to the console, so this page does not come from openApp.
test("crash recovery", async ({ page }) => {
  await page.route("**/api/organisations*", (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } })
  );
  await page.goto("/register");
  await page.getByRole("alert").getByRole("button").waitFor();
  await captureScreen(page, "device/recovery");
});
