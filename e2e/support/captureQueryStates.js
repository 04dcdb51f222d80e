import { captureScreen } from "./captureScreen";

const OUTAGE_PROBLEM = {
  status: 503,
  code: "database_unavailable",
  errors: [],
  params: {},
};

/**
 * Opens `path` and captures its loading, error and offline states. The page must
 * not have cached the data before.
 *
 * @param {{path: string, apiPath: string}} target `apiPath`, such as "/claims",
 *   is the prefix of the requests that load the screen.
 */
export async function captureQueryStates(page, name, { path, apiPath }) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  const matchesUrl = (url) => url.pathname.startsWith(`/api${apiPath}`);
  await page.route(matchesUrl, async (route) => {
    await released;
    await route.fulfill({ status: 503, json: OUTAGE_PROBLEM });
  });
  await page.goto(path);
  await page.getByRole("progressbar", { name: "Loading" }).first().waitFor();
  await captureScreen(page, `${name}-loading`);

  release();
  const retryButton = page.getByRole("button", { name: "Try again" }).first();
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await retryButton.waitFor();
  await page.context().setOffline(true);
  await retryButton.click();
  await page
    .getByText("No connection")
    .filter({ visible: true })
    .first()
    .waitFor();
  await captureScreen(page, `${name}-offline`);

  await page.unroute(matchesUrl);
  await page.context().setOffline(false);
}
