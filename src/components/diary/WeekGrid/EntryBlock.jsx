import { StyleSheet, View } from "react-native";

import { getToneTokens, radii, spacing, useColors } from "#styles";
import { formatTimeSpan, getEntryTone } from "#utils";

import { AppText } from "../../texts/AppText";

const MIN_HEIGHT = 6;
const MIN_LABELLED_HEIGHT = 24;

/** An outlined slot or a filled booking, placed on a day's track. */
export function EntryBlock({ entry, trackHeight, hasLabel }) {
  const colors = useColors();
  const { slot, startFraction, endFraction } = entry;
  const { foreground, background } = getToneTokens(getEntryTone(entry));
  const height = Math.max(
    MIN_HEIGHT,
    trackHeight * (endFraction - startFraction)
  );

  return (
    <View
      style={[
        styles.block,
        !slot && styles.booking,
        slot?.isAvailableNow && styles.availableNow,
        slot?.syncStatus && styles.unsynced,
        {
          top: Math.min(trackHeight * startFraction, trackHeight - height),
          height,
          borderColor: colors[foreground],
          backgroundColor: colors[slot ? background : foreground],
        },
      ]}
    >
      {hasLabel && height >= MIN_LABELLED_HEIGHT && (
        <AppText
          isTabular
          variant="badge"
          color={slot ? foreground : "onPrimary"}
          style={styles.label}
        >
          {formatTimeSpan(entry)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    left: 0,
    right: 0,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  availableNow: { zIndex: 1 },
  booking: { left: 3, right: 3, zIndex: 2, borderRadius: spacing.xs },
  unsynced: { borderStyle: "dashed" },
  label: { padding: spacing.xs },
});
