import { test as baseTest, expect } from "@playwright/test";

import { PASSWORD, setServerClockOffset } from "./api";
import { API_URL, APP_URL } from "./settings";

const IGNORED_CONSOLE_MESSAGES = [
  // Chromium logs every refused or interrupted request.
  /Failed to load resource|WebSocket connection to/,
  // Warnings that libraries cause in react-native-web.
  /props\.pointerEvents is deprecated|`useNativeDriver` is not supported|"shadow\*" style props|TouchableWithoutFeedback is deprecated/,
];

function collectConsoleProblems(context, problems) {
  context.on("weberror", (webError) => problems.push(webError.error().stack));
  context.on("console", (message) => {
    const text = message.text();
    const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) =>
      pattern.test(text)
    );
    if (["error", "warning"].includes(message.type()) && !isIgnored)
      problems.push(text);
  });
}

function createStorageState(user) {
  const localStorage = [{ name: "tercet:userId", value: user.id }];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend({
  /**
   * `openApp(user, path, contextOptions)` returns a page in a browser context of
   * its own, signed in unless `user` is null. A console problem fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const consoleProblems = [];
    await use(async (user, path = "/", contextOptions = {}) => {
      const context = await browser.newContext({
        storageState: user ? createStorageState(user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      if (user) {
        await context.request.post(`${API_URL}/api/auth/login`, {
          data: { email: user.email, password: PASSWORD, useCookie: true },
          headers: { Origin: APP_URL },
          failOnStatusCode: true,
        });
      }
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  /** `setServerClockOffset(minutes)`, for tests that are tagged `@clock`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  setServerClockOffset: async ({}, use) => {
    await use(setServerClockOffset);
    await setServerClockOffset(0);
  },
});
