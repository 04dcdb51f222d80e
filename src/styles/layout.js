import { useWindowDimensions } from "react-native";

const NARROW_LAYOUT_MAX_WIDTH = 359;
const WIDE_LAYOUT_MIN_WIDTH = 1024;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, control: 12, card: 20, sheet: 32, round: 999 };

export const sizes = { touchTarget: 44, control: 48 };

/** True on the smallest phones, where rows of controls need smaller type. */
export function useIsNarrowLayout() {
  return useWindowDimensions().width <= NARROW_LAYOUT_MAX_WIDTH;
}

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
