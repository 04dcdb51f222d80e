const { execSync } = require("node:child_process");

const { defineConfig } = require("@playwright/test");

const { APP_URL, SERVER_PORT, VIEWPORTS } = require("./e2e/support/settings");

function findChromium() {
  const command = "command -v chromium || command -v chromium-browser";
  return process.env.CHROMIUM_PATH ?? execSync(command).toString().trim();
}

const webServer = {
  command: `poetry -C server run python -m dev.e2e_server --port ${SERVER_PORT}`,
  env: { WEB_BUILD_DIRECTORY: `${__dirname}/dist` },
  url: `${APP_URL}/api/health`,
  timeout: 300_000,
  gracefulShutdown: { signal: "SIGINT", timeout: 20_000 },
};

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 15_000,
    viewport: VIEWPORTS.phone,
    locale: "en-GB",
    // The app must show London times whatever the device's zone.
    timezoneId: "America/Los_Angeles",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--lang=en-GB"],
      env: { ...process.env, LANGUAGE: "en_GB" },
    },
  },
  projects: [
    // These move the server's clock, so no other test may run beside them.
    { name: "clock", grep: /@clock/, testIgnore: "screenshots/**", workers: 1 },
    {
      name: "flows",
      grepInvert: /@clock/,
      testIgnore: "screenshots/**",
      dependencies: ["clock"],
    },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
    { name: "benchmark", testMatch: "*.benchmark.js", timeout: 600_000 },
  ],
  webServer: process.env.E2E_APP_URL ? undefined : webServer,
});
