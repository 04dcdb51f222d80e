export * from "./DateRangeFilter";
