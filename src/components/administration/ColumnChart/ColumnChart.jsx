import { lazy, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";

// The chart library stays out of the website's first load.
const ColumnChartPlot = lazy(() => import("./ColumnChartPlot"));

/**
 * @param {object} props
 * @param {{label: string, value: number}[]} props.bars
 * @param {string} [props.color] The name of a colour token.
 * @param {(value: number) => string} [props.formatAxisValue]
 */
export function ColumnChart(props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>
        {width > 0 && <ColumnChartPlot key={width} width={width} {...props} />}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 210, overflow: "hidden" },
});
