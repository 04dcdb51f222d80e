import { StyleSheet, View } from "react-native";

import { spacing } from "#styles";

import { Card } from "../Card";
import { RowDividerContext } from "./RowDividerContext";

/** A card of ListRows with a divider between them. */
export function ListCard({ children, style, ...cardProps }) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View style={styles.clip}>
        <View style={styles.rows}>
          <RowDividerContext value>{children}</RowDividerContext>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  // Every row draws a divider above itself; the first one is clipped.
  clip: { overflow: "hidden", paddingHorizontal: spacing.sm },
  rows: { marginTop: -1 },
});
