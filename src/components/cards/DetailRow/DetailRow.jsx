import { StyleSheet } from "react-native";

import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/** A label at the left and its value at the right, as in a summary. */
export function DetailRow({ label, value, isTotal, isTabular = isTotal }) {
  return (
    <Row gap="lg" align="baseline">
      <AppText
        variant={isTotal ? "subheading" : "secondary"}
        color={isTotal ? "text" : "textMuted"}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? "heading" : "body"}
        align="right"
        isTabular={isTabular}
        selectable
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "55%" },
  value: { flex: 1, minWidth: 0 },
});
