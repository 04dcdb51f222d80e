import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, useColors, useIsWideLayout } from "#styles";
import {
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
// In a narrower window, a time span does not fit across a day's track.
const MIN_WINDOW_WIDTH_WITH_LABELS = 1400;

/** The week of `selectedDate`. Its props go to each CalendarDay. */
export function WeekGrid(dayProps) {
  const { selectedDate, nowMs } = dayProps;
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const hasLabels = useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_LABELS;
  const height =
    HOURS_PER_DAY * (isWideLayout ? WIDE_HOUR_HEIGHT : HOUR_HEIGHT);
  const today = toDateString(nowMs);

  function renderTrack(date, dayEntries) {
    return (
      <View
        style={[styles.track, { height, backgroundColor: colors.background }]}
      >
        {dayEntries.map((entry) => (
          <EntryBlock
            key={entry.id}
            entry={entry}
            trackHeight={height}
            hasLabel={hasLabels}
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
        <Row gap="none">
          {getWeekDates(selectedDate).map((date) => (
            <CalendarDay key={date} date={date} {...dayProps}>
              {(dayEntries) => renderTrack(date, dayEntries)}
            </CalendarDay>
          ))}
        </Row>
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
