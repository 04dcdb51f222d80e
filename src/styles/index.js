export { getToneTokens, logoColors } from "./colors";
export {
  radii,
  sizes,
  spacing,
  useIsNarrowLayout,
  useIsWideLayout,
} from "./layout";
export { themes, useColors } from "./themes";
export { fontAssets, fontFamilies, typography } from "./typography";
