import { StyleSheet } from "react-native";

import { Card } from "../../cards/Card";
import { EmptyState } from "../EmptyState";

/** The detail side of a SplitView while no item is selected. */
export function EmptyPane(emptyStateProps) {
  return (
    <Card style={styles.card}>
      <EmptyState tone="neutral" {...emptyStateProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: "center" },
});
