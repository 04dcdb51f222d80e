import * as SystemUI from "expo-system-ui";
import { Appearance } from "react-native";

/** Matches the window, the keyboard and the system's dialogs to `theme`. */
export function applySystemAppearance(theme, followsSystem) {
  const colorScheme = theme.dark ? "dark" : "light";
  Appearance.setColorScheme(followsSystem ? "auto" : colorScheme);
  SystemUI.setBackgroundColorAsync(theme.colors.background);
}
