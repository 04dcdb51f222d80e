import AsyncStorage from "@react-native-async-storage/async-storage";
import { AccessibilityInfo, Appearance, Platform } from "react-native";

import { themes } from "#styles";
import { renderAppHook } from "#testing";

import { useAppTheme } from "./useTheme";

const CONTRAST_METHOD_NAME = Platform.select({
  ios: "isDarkerSystemColorsEnabled",
  android: "isHighTextContrastEnabled",
});

function setIsSystemContrastHigh(isHigh) {
  jest.spyOn(AccessibilityInfo, CONTRAST_METHOD_NAME).mockResolvedValue(isHigh);
}

test.each([
  [false, "light"],
  [true, "highContrast"],
])("system contrast %s selects the %s theme", async (isHigh, expectedName) => {
  setIsSystemContrastHigh(isHigh);

  const { result } = await renderAppHook(useAppTheme);

  expect(result.current).toBe(themes[expectedName]);
});

test("a stored preference overrides the system", async () => {
  setIsSystemContrastHigh(true);
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await AsyncStorage.setItem(
    "tercet:preferences",
    JSON.stringify({ state: { themePreference: "dark" }, version: 1 })
  );

  const { result } = await renderAppHook(useAppTheme);

  expect(result.current).toBe(themes.dark);
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});
