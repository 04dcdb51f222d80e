import { StyleSheet } from "react-native";

import { Column } from "../Column";

/** A horizontal Column. */
export function Row({
  gap = "sm",
  align = "center",
  canWrap,
  style,
  ...columnProps
}) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
