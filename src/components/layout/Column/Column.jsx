import { StyleSheet, View } from "react-native";

import { spacing } from "#styles";

/**
 * @param {object} props
 * @param {keyof typeof spacing | "none"} [props.gap]
 * @param {boolean} [props.isFlexible] Fills the free space of its parent.
 */
export function Column({
  gap = "md",
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
