import { StyleSheet, View } from "react-native";

import { Row } from "../Row";

/** A list beside its detail. The side without a width takes the free space. */
export function SplitView({ list, detail, listWidth, detailWidth }) {
  return (
    <Row gap="lg" align="stretch" isFlexible>
      <View style={listWidth ? { width: listWidth } : styles.flexible}>
        {list}
      </View>
      {Boolean(detail) && (
        <View style={detailWidth ? { width: detailWidth } : styles.flexible}>
          {detail}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
