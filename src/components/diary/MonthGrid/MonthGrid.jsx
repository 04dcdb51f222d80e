import { StyleSheet, View } from "react-native";

import {
  getToneTokens,
  radii,
  spacing,
  useColors,
  useIsWideLayout,
} from "#styles";
import {
  formatEntryLabel,
  getEntryTone,
  getMonthWeeks,
  isSameMonth,
} from "#utils";

import { Badge } from "../../labels/Badge";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { CalendarDay } from "../CalendarDay";
import { WeekdayLabels } from "../WeekdayLabels";

/** The month of `selectedDate`. Its props go to each CalendarDay. */
export function MonthGrid(dayProps) {
  const { selectedDate } = dayProps;
  const DayContent = useIsWideLayout() ? EntryBadges : DayTrack;

  function renderDay(date) {
    return (
      <CalendarDay
        key={date}
        date={date}
        isMuted={!isSameMonth(date, selectedDate)}
        {...dayProps}
      >
        {(entries) => <DayContent entries={entries} />}
      </CalendarDay>
    );
  }

  return (
    <Column gap="xs">
      <WeekdayLabels />
      {getMonthWeeks(selectedDate).map((dates) => (
        <Row key={dates[0]} gap="none" align="stretch">
          {dates.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
}

function EntryBadges({ entries }) {
  return (
    <Column gap="xs" align="center" style={styles.badges}>
      {entries.map((entry) => (
        <Badge
          key={entry.id}
          tone={getEntryTone(entry)}
          label={formatEntryLabel(entry)}
        />
      ))}
    </Column>
  );
}

/** A 24-hour track: a bar for a slot, a dot for a booking, an outline for leave. */
function DayTrack({ entries }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        entries.length > 0 && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {entries.map((entry) => (
        <View
          key={entry.id}
          style={[
            styles.bar,
            {
              left: `${entry.startFraction * 100}%`,
              width: `${(entry.endFraction - entry.startFraction) * 100}%`,
              backgroundColor:
                colors[getToneTokens(getEntryTone(entry)).foreground],
              borderColor: colors.surface,
            },
            entry.booking && styles.dot,
            entry.leave && [styles.outline, { borderColor: colors.textMuted }],
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { minHeight: 76, paddingBottom: spacing.sm },
  track: {
    height: 6,
    marginHorizontal: 2,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  bar: {
    position: "absolute",
    minWidth: 4,
    height: 6,
    borderRadius: radii.round,
  },
  outline: { borderWidth: 1, backgroundColor: "transparent" },
  dot: {
    top: -3,
    zIndex: 1,
    width: 12,
    height: 12,
    marginLeft: -6,
    borderWidth: 1.5,
  },
});
