import CalendarOff from "lucide-react-native/icons/calendar-off";
import { StyleSheet, View } from "react-native";

import { getToneTokens, radii, spacing, useColors } from "#styles";
import { formatEntryLabel, getEntryTone } from "#utils";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";

const MIN_HEIGHT = 6;
const MIN_LABELLED_HEIGHT = 24;

/** An outlined slot or leave, or a filled booking, placed on a day's track. */
export function EntryBlock({ entry, trackHeight, hasLabel }) {
  const colors = useColors();
  const { slot, booking, leave, startFraction, endFraction } = entry;
  const { foreground, background } = getToneTokens(getEntryTone(entry));
  const height = Math.max(
    MIN_HEIGHT,
    trackHeight * (endFraction - startFraction)
  );

  return (
    <View
      style={[
        styles.block,
        booking && styles.booking,
        leave && styles.leave,
        slot?.isAvailableNow && styles.availableNow,
        slot?.syncStatus && styles.unsynced,
        {
          top: Math.min(trackHeight * startFraction, trackHeight - height),
          height,
          borderColor: colors[foreground],
          backgroundColor: colors[booking ? foreground : background],
        },
      ]}
    >
      {leave && <Icon icon={CalendarOff} color={foreground} size={16} />}
      {hasLabel && height >= MIN_LABELLED_HEIGHT && (
        <AppText
          isTabular
          variant="badge"
          color={booking ? "onPrimary" : foreground}
          style={styles.label}
        >
          {formatEntryLabel(entry)}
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
  leave: { alignItems: "center", justifyContent: "center" },
  unsynced: { borderStyle: "dashed" },
  label: { padding: spacing.xs },
});
