import { screen, userEvent } from "@testing-library/react-native";
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from "expo-local-authentication";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import { AppLockSetting } from "#blocks";
import { usePreferencesStore } from "#stores";
import {
  pressButton,
  renderApp,
  renderScreen,
  setAppState,
  submitSignInForm,
} from "#testing";

const LOCK_TITLE = "Tercet is locked";
const APP_CONTENT = "About Tercet";

const setIsOwner = (success) =>
  authenticateAsync.mockResolvedValue({ success });

async function renderWithLock({ isOwner }) {
  setIsOwner(isOwner);
  usePreferencesStore.setState({ isAppLockEnabled: true });
  await renderApp({ path: "/about" });
}

afterEach(() => jest.restoreAllMocks());

test("hides the app from the task switcher without the lock", async () => {
  await renderApp({ path: "/about" });

  expect(
    Platform.select({
      ios: enableAppSwitcherProtectionAsync,
      android: preventScreenCaptureAsync,
    })
  ).toHaveBeenCalled();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test("stays locked after a cold start when authentication fails", async () => {
  await renderWithLock({ isOwner: false });

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(APP_CONTENT)).not.toBeOnTheScreen();
});

test("unlocks for the owner", async () => {
  await renderWithLock({ isOwner: false });
  setIsOwner(true);

  await pressButton("Unlock");

  expect(await screen.findByText(APP_CONTENT)).toBeOnTheScreen();
});

test("accepts the account's password instead", async () => {
  await renderWithLock({ isOwner: false });
  await pressButton("Sign in with your password");

  await submitSignInForm();

  expect(
    await screen.findByRole("heading", { name: "Diary" })
  ).toBeOnTheScreen();
});

test.each([
  [59_999, APP_CONTENT],
  [60_000, LOCK_TITLE],
])(
  "after %i ms in the background, shows %s",
  async (elapsedMs, expectedText) => {
    await renderWithLock({ isOwner: true });
    await screen.findByText(APP_CONTENT);
    setIsOwner(false);
    const startTime = Date.now();
    const clock = jest.spyOn(Date, "now").mockReturnValue(startTime);
    await setAppState("background");
    clock.mockReturnValue(startTime + elapsedMs);

    await setAppState("active");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

describe("AppLockSetting", () => {
  test.each([true, false])(
    "takes the authentication result %s as its value",
    async (isOwner) => {
      setIsOwner(isOwner);
      await renderScreen(<AppLockSetting />);

      await userEvent.press(
        await screen.findByRole("switch", { name: "App lock" })
      );

      expect(
        await screen.findByRole("switch", { checked: isOwner })
      ).toBeOnTheScreen();
    }
  );

  test("is hidden on a device without a passcode", async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(0);

    await renderScreen(<AppLockSetting />);

    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});
