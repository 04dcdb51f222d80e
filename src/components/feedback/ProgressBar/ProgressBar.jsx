import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";

/** `progress` runs from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ progress, label, color = "primary" }) {
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.round },
});
