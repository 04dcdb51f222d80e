export * from "./ColumnChart";
