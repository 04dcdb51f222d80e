import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";

import { AppText } from "../../texts/AppText";

const MAX_COUNT = 99;

/** An unread or waiting count. Renders nothing for zero. */
export function CountBadge({ count }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.round,
  },
});
