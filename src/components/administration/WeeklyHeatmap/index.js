export * from "./WeeklyHeatmap";
