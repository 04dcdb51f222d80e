import { StyleSheet, View } from "react-native";

import { useColors } from "#styles";

export function Divider({ isVertical }) {
  const colors = useColors();
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: "stretch" },
  vertical: { width: 1, alignSelf: "stretch" },
});
