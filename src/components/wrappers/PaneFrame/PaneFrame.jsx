import { ScrollView, StyleSheet } from "react-native";

import { sizes, spacing } from "#styles";

import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** Replaces Screen for a detail beside its list. `footer` goes in the header. */
export function PaneFrame({ title, subtitle, actions, footer, children }) {
  return (
    <Column isFlexible style={styles.pane}>
      <Row style={styles.header}>
        <Column gap="none" isFlexible>
          <AppText variant="heading" headingLevel={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        </Column>
        {footer}
        {actions}
      </Row>
      <ScrollView
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { maxWidth: 760, paddingLeft: spacing.sm },
  header: { minHeight: sizes.control, paddingLeft: spacing.xs },
  // The scroll view extends into the margin so that it does not clip card shadows.
  scrollView: { marginHorizontal: -spacing.md },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
});
