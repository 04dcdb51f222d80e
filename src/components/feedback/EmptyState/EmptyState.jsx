import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { IconCircle } from "../../icons/IconCircle";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** Says why there is nothing to show. `children` offer the next step. */
export function EmptyState({ icon, tone, title, description, children }) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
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
  text: { width: "100%", maxWidth: 360 },
});
