export * from "./ReportsScreen";
