import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { Card } from "../../cards/Card";
import { useAnnouncement } from "../../feedback/useAnnouncement";
import { IconCircle } from "../../icons/IconCircle";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** States where a task stands. `children` offer the next step. */
export function OutcomeCard({ icon, tone, title, description, children }) {
  useAnnouncement(title);

  return (
    <Card>
      <Column role="status" align="center" style={styles.message}>
        <IconCircle icon={icon} tone={tone} size={64} />
        <AppText variant="heading" headingLevel={2} align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.description}>
          {description}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.md },
  description: { maxWidth: "100%" },
});
