import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radii, sizes, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { CountBadge } from "../../labels/CountBadge";
import { Touchable } from "../Touchable";

/** A round button. `label` is its accessible name; `isPlain` drops its frame. */
export function IconButton({
  icon,
  label,
  color = "text",
  count = 0,
  isPlain,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const frame = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, !isPlain && frame, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
      <View aria-hidden style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  count: { position: "absolute", top: -3, right: -3 },
});
