import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "#testing";

import { ColumnChart } from "./ColumnChart";

jest.mock("./ColumnChartPlot", () => {
  throw new Error("chunk download failed");
});

test("says when the chart library fails to load", async () => {
  jest.spyOn(console, "error").mockImplementation();
  await renderScreen(<ColumnChart bars={[{ label: "Jul", value: 1 }]} />);

  await fireEvent(screen.getByTestId("column-chart"), "layout", {
    nativeEvent: { layout: { width: 300 } },
  });

  expect(await screen.findByText(/This chart didn't load/)).toBeOnTheScreen();
});
