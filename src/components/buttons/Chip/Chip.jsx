import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";
import { Touchable } from "../Touchable";

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  ...touchableProps
}) {
  const colors = useColors();
  const color = isSelected ? "primary" : "text";
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View
        style={[
          styles.chip,
          isSelected
            ? {
                backgroundColor: colors.primaryMuted,
                borderColor: colors.primary,
              }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant="secondary"
          weight="medium"
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radii.round,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
