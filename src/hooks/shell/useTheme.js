import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { usePreferencesStore } from "#stores";
import { themes } from "#styles";

import { applySystemAppearance } from "./applySystemAppearance";
import { useIsHighContrastPreferred } from "./useIsHighContrastPreferred";

const setThemePreference = (themePreference) =>
  usePreferencesStore.setState({ themePreference });

/** Returns "system", "light", "dark" or "highContrast", and its setter. */
export function useThemePreference() {
  const themePreference = usePreferencesStore((state) => state.themePreference);
  return [themePreference, setThemePreference];
}

/** Returns the key in `themes` that the preference and the system select. */
function useThemeName() {
  const [themePreference] = useThemePreference();
  const colorScheme = useColorScheme();
  const isHighContrastPreferred = useIsHighContrastPreferred();

  if (themePreference !== "system") return themePreference;
  if (isHighContrastPreferred) return "highContrast";
  return colorScheme === "dark" ? "dark" : "light";
}

/** Returns the selected theme, and applies it outside the React tree too. */
export function useAppTheme() {
  const [themePreference] = useThemePreference();
  const theme = themes[useThemeName()];

  useEffect(
    () => applySystemAppearance(theme, themePreference === "system"),
    [theme, themePreference]
  );

  return theme;
}
