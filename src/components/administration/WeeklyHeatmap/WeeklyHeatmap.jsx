import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useColors, useIsWideLayout } from "#styles";

import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_LABELS = ["00:00", "06:00", "12:00", "18:00"];
const LEGEND_RATIOS = [0, 0.25, 0.5, 0.75, 1];
const MIN_OPACITY = 0.15;
const LABEL_PROPS = {
  variant: "caption",
  color: "textMuted",
  allowFontScaling: false,
};

/** @param {{cells: {weekday: number, hour: number, value: number}[]}} props */
export function WeeklyHeatmap({ cells }) {
  const { t } = useTranslation("administration", {
    keyPrefix: "reports.searches",
  });
  const isWideLayout = useIsWideLayout();
  const maxValue = Math.max(1, ...cells.map((cell) => cell.value));
  const gapStyle = isWideLayout ? styles.wideGap : styles.gap;
  const getValue = (weekday, hour) =>
    cells.find((cell) => cell.weekday === weekday && cell.hour === hour)
      ?.value ?? 0;

  return (
    <Column style={gapStyle}>
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} style={gapStyle}>
          <AppText style={styles.weekday} {...LABEL_PROPS}>
            {t(`weekdays.${weekday}`)}
          </AppText>
          {HOURS.map((hour) => (
            <HeatmapCell
              key={hour}
              ratio={getValue(weekday, hour) / maxValue}
              style={[styles.flexible, isWideLayout && styles.wideCell]}
            />
          ))}
        </Row>
      ))}
      <Row style={gapStyle}>
        <View style={styles.weekday} />
        {HOUR_LABELS.map((label) => (
          <AppText key={label} style={styles.flexible} {...LABEL_PROPS}>
            {label}
          </AppText>
        ))}
      </Row>
      <Row gap="xs" justify="flex-end" style={styles.legend}>
        <AppText {...LABEL_PROPS}>{0}</AppText>
        {LEGEND_RATIOS.map((ratio) => (
          <HeatmapCell key={ratio} ratio={ratio} style={styles.legendCell} />
        ))}
        <AppText {...LABEL_PROPS}>{maxValue}</AppText>
      </Row>
    </Column>
  );
}

function HeatmapCell({ ratio, style }) {
  const colors = useColors();
  const fill =
    ratio === 0
      ? { backgroundColor: colors.surfaceMuted }
      : {
          backgroundColor: colors.primary,
          opacity: MIN_OPACITY + (1 - MIN_OPACITY) * ratio,
        };
  return <View style={[styles.cell, fill, style]} />;
}

const styles = StyleSheet.create({
  gap: { gap: 2 },
  wideGap: { gap: 4 },
  flexible: { flex: 1 },
  weekday: { width: 30 },
  cell: { height: 18, borderRadius: 2 },
  wideCell: { height: 24, borderRadius: 4 },
  legend: { marginTop: 4 },
  legendCell: { width: 16, height: 12 },
});
