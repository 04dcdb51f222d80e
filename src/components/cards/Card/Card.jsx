import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";

import { Touchable } from "../../buttons/Touchable";

/**
 * A rounded surface. With `onPress` it is a button, so it must not hold another.
 *
 * @param {object} props
 * @param {string} [props.outline] A colour token that emphasises the border.
 */
export function Card({ gap = "md", outline, style, ...viewProps }) {
  const colors = useColors();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        {
          gap: spacing[gap],
          backgroundColor: colors.surface,
          borderColor: colors[outline || "border"],
          boxShadow: outline
            ? `inset 0 0 0 1px ${colors[outline]}`
            : `0 4px 12px ${colors.shadow}`,
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
