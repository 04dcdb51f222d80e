import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";

import { IconCircle } from "../../icons/IconCircle";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** Says why there is nothing to show. `children` offer the next step. */
export function EmptyState({ icon, tone, title, description, children }) {
  const colors = useColors();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View
        style={[
          styles.ring,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <IconCircle icon={icon} tone={tone} size={60} />
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="secondary" color="textMuted" align="center">
            {description}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  // Separates the tinted circle from the background gradient.
  ring: { padding: spacing.sm, borderWidth: 1, borderRadius: radii.round },
  text: { width: "100%", maxWidth: 360 },
});
