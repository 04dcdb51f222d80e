import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { typography, useColors } from "#styles";
import { calculateAxisStep } from "#utils";

import { AppText } from "../../texts/AppText";

const PLOT_HEIGHT = 168;
const Y_AXIS_WIDTH = 44;
// The library adds this between the axis labels and the first column.
const PLOT_INSET = 10;
const X_LABEL_WIDTH = 48;
const MAX_STEP_COUNT = 4;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.62;
const CHARACTER_WIDTH = 7;

export default function ColumnChartPlot({
  bars,
  width,
  color = "primary",
  formatAxisValue = String,
  isEveryLabelShown,
}) {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const step = calculateAxisStep(maxValue, MAX_STEP_COUNT);
  const stepCount = Math.ceil(maxValue / step);
  const plotWidth = width - Y_AXIS_WIDTH - PLOT_INSET;
  const columnWidth = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const gap = columnWidth - barWidth;
  const labelInterval = isEveryLabelShown
    ? 1
    : Math.ceil(((bars[0].label.length + 1) * CHARACTER_WIDTH) / columnWidth);

  // The library's own label is cut to the width of its column.
  const renderLabel = (label) => (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      allowFontScaling={false}
      style={[styles.label, { marginLeft: (columnWidth - X_LABEL_WIDTH) / 2 }]}
    >
      {label}
    </AppText>
  );

  return (
    <BarChart
      data={bars.map(({ label, value }, index) => ({
        value,
        labelComponent: () => index % labelInterval === 0 && renderLabel(label),
      }))}
      width={plotWidth}
      height={PLOT_HEIGHT}
      barWidth={barWidth}
      spacing={gap}
      initialSpacing={gap / 2}
      endSpacing={0}
      barBorderTopLeftRadius={4}
      barBorderTopRightRadius={4}
      frontColor={colors[color]}
      maxValue={step * stepCount}
      noOfSections={stepCount}
      formatYLabel={(label) => formatAxisValue(Number(label))}
      yAxisLabelWidth={Y_AXIS_WIDTH}
      yAxisTextStyle={[typography.caption, { color: colors.textMuted }]}
      yAxisThickness={0}
      xAxisColor={colors.inputBorder}
      rulesType="solid"
      rulesColor={colors.border}
      disablePress
      disableScroll
    />
  );
}

const styles = StyleSheet.create({
  label: { width: X_LABEL_WIDTH },
});
