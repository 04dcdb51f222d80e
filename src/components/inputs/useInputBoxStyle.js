import { StyleSheet } from "react-native";

import { radii, sizes, spacing, useColors } from "#styles";

/** The bordered box that text, select, date and time inputs share. */
export function useInputBoxStyle({ error, isFocused }) {
  const colors = useColors();
  const emphasisColor = error ? colors.danger : colors.primary;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.inputBorder },
    Boolean(error || isFocused) && {
      borderColor: emphasisColor,
      boxShadow: `inset 0 0 0 1px ${emphasisColor}`,
    },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
