import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { Logo } from "../../icons/Logo";
import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

/** The mark and title of a screen that is shown before the tabs. */
export function WelcomeHeader({ title, description }) {
  return (
    <Column style={styles.header}>
      <Logo />
      <Column gap="xs">
        <AppText variant="title" headingLevel={1} style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted">{description}</AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  title: { fontSize: 32, lineHeight: 38 },
});
