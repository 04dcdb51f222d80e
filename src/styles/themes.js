import { useTheme } from "@react-navigation/native";

import { palettes } from "./colors";
import { fontFamilies } from "./typography";

const navigationFonts = {
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  bold: { fontFamily: fontFamilies.semibold },
  heavy: { fontFamily: fontFamilies.bold },
};

function createNavigationTheme(palette, isDark) {
  return {
    dark: isDark,
    colors: {
      ...palette,
      card: palette.surface,
      notification: palette.primary,
    },
    fonts: navigationFonts,
  };
}

export const themes = {
  light: createNavigationTheme(palettes.light, false),
  dark: createNavigationTheme(palettes.dark, true),
  highContrast: createNavigationTheme(palettes.highContrast, true),
};

export function useColors() {
  return useTheme().colors;
}
