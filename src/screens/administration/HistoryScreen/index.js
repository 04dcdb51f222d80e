export * from "./HistoryScreen";
