import { ThemeProvider } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";

import { themes } from "#styles";

import ColumnChartPlot from "./ColumnChartPlot";

// The library starts a timer that it does not clear on unmount.
jest.useFakeTimers();

function renderPlot(values) {
  const bars = values.map((value) => ({ label: "Jul", value }));
  return render(
    <ThemeProvider value={themes.light}>
      <ColumnChartPlot width={256} bars={bars} />
    </ThemeProvider>
  );
}

test("the axis ends on a round value", async () => {
  await renderPlot([37]);

  expect(screen.getByText("40")).toBeOnTheScreen();
});

test("labels every second month when a year does not fit", async () => {
  await renderPlot(Array(12).fill(1));

  expect(screen.getAllByText("Jul")).toHaveLength(6);
});
