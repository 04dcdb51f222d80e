import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { Row } from "../../layout/Row";
import { AppText } from "../AppText";

/** The heading above a group of cards. `children` sit at its right. */
export function SectionHeader({ title, children }) {
  return (
    <Row style={styles.header}>
      <AppText
        variant="label"
        color="textMuted"
        headingLevel={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingLeft: spacing.xs },
  title: { flex: 1 },
});
