import { StyleSheet } from "react-native";

import { spacing, useIsWideLayout } from "#styles";

import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { Card } from "../Card";

/** A headline figure. Put several in a Row. */
export function StatCard({ label, value, detail }) {
  const isWideLayout = useIsWideLayout();
  return (
    <Card gap="none" style={styles.card}>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <Row gap="none" align="baseline" canWrap style={styles.figures}>
        <AppText variant={isWideLayout ? "title" : "heading"} isTabular>
          {value}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 130 },
  figures: { columnGap: spacing.sm },
});
