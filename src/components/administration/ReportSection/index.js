export * from "./ReportSection";
