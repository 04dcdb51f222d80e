import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import { radii, sizes, spacing, useColors } from "#styles";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";
import { Touchable } from "../Touchable";

const TOKENS_BY_VARIANT = {
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "primary", background: "primaryMuted" },
  secondary: { foreground: "text", background: "surface", border: "border" },
  text: { foreground: "primary" },
  danger: { foreground: "danger", background: "dangerMuted" },
  dangerOutline: {
    foreground: "danger",
    background: "surface",
    border: "border",
  },
};
const DISABLED_TOKENS = { foreground: "textMuted", background: "surfaceMuted" };

/**
 * @param {object} props
 * @param {keyof typeof TOKENS_BY_VARIANT} [props.variant]
 * @param {boolean} [props.isCompact] For buttons inside cards and headers.
 * @param {boolean} [props.isFlexible] Shares the width of a Row.
 */
export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const tokens = isDisabled ? DISABLED_TOKENS : TOKENS_BY_VARIANT[variant];
  return (
    <Touchable
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[tokens.background] },
        tokens.border && { borderWidth: 1, borderColor: colors[tokens.border] },
        style,
      ]}
      {...touchableProps}
    >
      {tokens.background === "primary" && (
        <LinearGradient
          colors={colors.primaryGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[tokens.foreground]} />
      )}
      {icon && !isLoading && (
        <Icon icon={icon} color={tokens.foreground} size={18} />
      )}
      <AppText
        variant="subheading"
        color={tokens.foreground}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  gradient: { borderRadius: radii.control },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
