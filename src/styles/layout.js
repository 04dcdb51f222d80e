import { useWindowDimensions } from "react-native";

const WIDE_LAYOUT_MIN_WIDTH = 1024;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, control: 12, card: 20, sheet: 32, round: 999 };

export const sizes = { touchTarget: 44, control: 48 };

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
