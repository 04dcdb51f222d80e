import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useColors } from "#styles";

export function ScreenBackground() {
  const colors = useColors();
  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.gradient}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={StyleSheet.absoluteFill}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, right: 0, left: 0, height: 300 },
});
