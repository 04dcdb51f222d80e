import { StyleSheet, View } from "react-native";

import { AppText, CountBadge, Icon, Touchable } from "#components";
import { spacing, useColors } from "#styles";

import { useTabItem } from "../useTabItem";

export function TabBarItem({ route, isSelected, onPress }) {
  const colors = useColors();
  const { icon, label, accessibleLabel, count } = useTabItem(route);
  const color = isSelected ? "primary" : "textMuted";
  const backgroundColor = isSelected ? colors.primaryMuted : colors.surface;

  return (
    <Touchable
      role="tab"
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText
        variant="badge"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
      <View aria-hidden style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    outlineOffset: -4,
  },
  indicator: {
    width: 54,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
  },
  count: { position: "absolute", top: 3, left: "50%", marginLeft: spacing.xs },
});
