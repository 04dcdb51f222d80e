import { StyleSheet, View } from "react-native";

import { getToneTokens, radii, useColors } from "#styles";

import { Icon } from "../Icon";

/** A tinted circle around `icon` or `children`. */
export function IconCircle({ icon, tone = "primary", size = 44, children }) {
  const colors = useColors();
  const { foreground, background } = getToneTokens(tone);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {children ?? <Icon icon={icon} color={foreground} size={size * 0.46} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
