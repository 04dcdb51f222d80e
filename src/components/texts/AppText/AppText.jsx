import { StyleSheet, Text } from "react-native";

import { fontFamilies, typography, useColors } from "#styles";

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] The name of a colour token.
 * @param {keyof typeof fontFamilies} [props.weight]
 * @param {boolean} [props.isTabular] Gives all digits one width.
 * @param {number} [props.headingLevel] Marks a heading for screen readers.
 */
export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  headingLevel,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      role={headingLevel ? "heading" : undefined}
      aria-level={headingLevel}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
