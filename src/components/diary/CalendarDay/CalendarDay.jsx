import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "#styles";
import {
  formatTimeSpan,
  formatWeekdayAndDate,
  getDayEntries,
  toDateString,
} from "#utils";

import { Touchable } from "../../buttons/Touchable";
import { AppText } from "../../texts/AppText";

function getLabelKey({ slot, leave }) {
  if (leave) return "calendar.leaveLabel";
  return slot ? "calendar.slotLabel" : "calendar.bookingLabel";
}

/**
 * A selectable day of a grid. `children(dayEntries)` draws the day's entries,
 * which the accessible name lists in words.
 */
export function CalendarDay({
  date,
  entries,
  selectedDate,
  nowMs,
  isMuted,
  onSelectDate,
  children,
}) {
  const { t } = useTranslation("diary");
  const colors = useColors();
  const isSelected = date === selectedDate;
  const isToday = date === toDateString(nowMs);
  const dayEntries = getDayEntries(entries, date);
  const entryLabels = dayEntries.map((entry) =>
    t(getLabelKey(entry), { times: formatTimeSpan(entry) })
  );
  const unselectedColor = isMuted ? "textMuted" : "text";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatWeekdayAndDate(date), ...entryLabels].join(", ")}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.number,
          isToday && { borderWidth: 1.5, borderColor: colors.primary },
          { backgroundColor: isSelected ? colors.primary : colors.surface },
        ]}
      >
        <AppText
          isTabular
          variant={isMuted ? "secondary" : "label"}
          color={isSelected ? "onPrimary" : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
      {children(dayEntries)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, gap: 6, paddingHorizontal: 2, borderRadius: radii.badge },
  number: {
    width: 30,
    height: 30,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
