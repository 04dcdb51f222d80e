import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";

import { ListRow } from "../../cards/ListRow";

/** A ListRow that is one switch, so that its whole width is the target. */
export function ToggleRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  icon,
  leading,
  ref,
}) {
  const colors = useColors();
  return (
    <ListRow
      ref={ref}
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      icon={icon}
      leading={leading}
      hasChevron={false}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            isDisabled && styles.disabledTrack,
            { backgroundColor: value ? colors.success : colors.inputBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.round },
  checkedTrack: { alignItems: "flex-end" },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: 26, height: 26, borderRadius: radii.round },
});
