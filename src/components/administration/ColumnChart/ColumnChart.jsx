import { lazy, Suspense, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "../../feedback/Banner";

// The chart library stays out of the website's first load.
const ColumnChartPlot = lazy(() => import("./ColumnChartPlot"));

/**
 * @param {object} props
 * @param {{label: string, value: number}[]} props.bars
 * @param {string} [props.color] The name of a colour token.
 * @param {(value: number) => string} [props.formatAxisValue]
 */
export function ColumnChart(props) {
  const { t } = useTranslation("administration");
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="column-chart"
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ErrorBoundary
        fallback={<Banner tone="warning" message={t("reports.chartFailed")} />}
      >
        <Suspense>
          {width > 0 && (
            <ColumnChartPlot key={width} width={width} {...props} />
          )}
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 210, overflow: "hidden" },
});
