import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";

/** The box or circle of a checkbox or radio button. */
export function OptionIndicator({ role, isChecked }) {
  const colors = useColors();
  const isRadio = role === "radio";
  const mark = isRadio ? (
    <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
  ) : (
    <Check color={colors.onPrimary} size={16} strokeWidth={3} />
  );
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        isRadio && styles.circle,
        isChecked
          ? { borderColor: colors.primary, backgroundColor: colors.primary }
          : { borderColor: colors.inputBorder },
      ]}
    >
      {isChecked && mark}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 6,
  },
  circle: { borderRadius: radii.round },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
