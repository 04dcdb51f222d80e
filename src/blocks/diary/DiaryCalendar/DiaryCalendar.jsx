import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Button,
  Card,
  IconButton,
  MonthGrid,
  Row,
  SegmentedControl,
  WeekGrid,
} from "#components";
import { useNow } from "#hooks";
import { spacing } from "#styles";
import {
  addPeriods,
  formatCalendarPeriod,
  MINUTE_MS,
  toDateString,
} from "#utils";

const GRID_BY_PERIOD = { week: WeekGrid, month: MonthGrid };

export function DiaryCalendar({
  entries,
  period,
  selectedDate,
  onSelectPeriod,
  onSelectDate,
}) {
  const { t } = useTranslation("diary");
  const nowMs = useNow(MINUTE_MS);
  const Grid = GRID_BY_PERIOD[period];
  const today = toDateString(nowMs);
  const title = formatCalendarPeriod(selectedDate, period);

  return (
    <Card style={styles.card}>
      <Row canWrap gap="none" justify="space-between">
        <Row gap="none" style={styles.pager}>
          <IconButton
            isPlain
            icon={ChevronLeft}
            label={t("calendar.previous", { context: period })}
            onPress={() => onSelectDate(addPeriods(selectedDate, -1, period))}
          />
          <AppText
            variant="subheading"
            headingLevel={2}
            aria-live="polite"
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            isPlain
            icon={ChevronRight}
            label={t("calendar.next", { context: period })}
            onPress={() => onSelectDate(addPeriods(selectedDate, 1, period))}
          />
        </Row>
        <SegmentedControl
          label={t("calendar.view")}
          options={Object.keys(GRID_BY_PERIOD).map((value) => ({
            value,
            label: t(`calendar.${value}`),
          }))}
          value={period}
          onChange={onSelectPeriod}
        />
      </Row>
      <View role="radiogroup" aria-label={title}>
        <Grid
          entries={entries}
          selectedDate={selectedDate}
          nowMs={nowMs}
          onSelectDate={onSelectDate}
        />
      </View>
      {title !== formatCalendarPeriod(today, period) && (
        <Button
          isCompact
          variant="text"
          label={t("calendar.today")}
          onPress={() => onSelectDate(today)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  // The negative margins absorb the blank part of the arrows' touch targets.
  pager: { flexShrink: 1, marginHorizontal: -spacing.md },
  title: {
    flexShrink: 1,
    marginHorizontal: -spacing.sm,
    pointerEvents: "none",
  },
});
