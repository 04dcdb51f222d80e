import { StyleSheet, View } from "react-native";

import { radii, useColors, useIsWideLayout } from "#styles";
import {
  getDayEntries,
  getDayFraction,
  getWeekDates,
  HOURS_PER_DAY,
  toDateString,
} from "#utils";

import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { CalendarDay } from "../CalendarDay";
import { WeekdayLabels } from "../WeekdayLabels";
import { EntryBlock } from "./EntryBlock";

const AXIS_HOURS = ["00", "06", "12", "18"];
const HOUR_HEIGHT = 9;
const WIDE_HOUR_HEIGHT = 24;

/** The week of `selectedDate`, with a 24-hour track for each day. */
export function WeekGrid({ entries, selectedDate, nowMs, onSelectDate }) {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const height =
    HOURS_PER_DAY * (isWideLayout ? WIDE_HOUR_HEIGHT : HOUR_HEIGHT);
  const today = toDateString(nowMs);

  function renderDay(date) {
    const dayEntries = getDayEntries(entries, date);
    return (
      <CalendarDay
        key={date}
        date={date}
        entries={dayEntries}
        isSelected={date === selectedDate}
        isToday={date === today}
        onSelect={onSelectDate}
      >
        <View
          style={[styles.track, { height, backgroundColor: colors.background }]}
        >
          {dayEntries.map((entry) => (
            <EntryBlock
              key={entry.id}
              entry={entry}
              trackHeight={height}
              hasLabel={isWideLayout}
            />
          ))}
          {date === today && (
            <View
              style={[
                styles.nowLine,
                {
                  top: height * getDayFraction(nowMs),
                  backgroundColor: colors.text,
                },
              ]}
            />
          )}
        </View>
      </CalendarDay>
    );
  }

  return (
    <Row gap="xs" align="flex-end">
      <View aria-hidden style={{ height }}>
        {AXIS_HOURS.map((hour) => (
          <AppText
            key={hour}
            isTabular
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.hour}
          >
            {hour}
          </AppText>
        ))}
      </View>
      <Column gap="xs" isFlexible>
        <WeekdayLabels />
        <Row gap="none">{getWeekDates(selectedDate).map(renderDay)}</Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The offset centres each label on its hour.
  hour: { flex: 1, top: -8 },
  track: { borderRadius: radii.badge },
  nowLine: {
    position: "absolute",
    left: -1,
    right: -1,
    zIndex: 3,
    height: 2,
    borderRadius: 1,
  },
});
