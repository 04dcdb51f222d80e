export * from "./SpendReport";
