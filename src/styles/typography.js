import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

function createTextStyle(fontSize, lineHeight, weight, letterSpacing = 0) {
  const fontFamily = fontFamilies[weight];
  return { fontSize, lineHeight, fontFamily, letterSpacing };
}

export const typography = {
  title: createTextStyle(28, 34, "bold", -0.6),
  compactTitle: createTextStyle(24, 30, "bold", -0.5),
  heading: createTextStyle(20, 26, "semibold", -0.2),
  subheading: createTextStyle(16, 22, "semibold"),
  body: createTextStyle(16, 22, "regular"),
  label: createTextStyle(14, 20, "semibold"),
  secondary: createTextStyle(14, 20, "regular"),
  badge: createTextStyle(12, 16, "semibold"),
  caption: createTextStyle(12, 16, "regular"),
};
