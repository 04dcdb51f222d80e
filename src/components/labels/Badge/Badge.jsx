import { StyleSheet, View } from "react-native";

import { getToneTokens, radii, spacing, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";

export function Badge({ label, icon, tone = "neutral" }) {
  const colors = useColors();
  const { foreground, background } = getToneTokens(tone);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={13} />}
        <AppText variant="badge" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label inside a column.
  container: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
