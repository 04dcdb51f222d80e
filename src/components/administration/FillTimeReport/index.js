export * from "./FillTimeReport";
