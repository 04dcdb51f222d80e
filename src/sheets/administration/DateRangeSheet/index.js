export * from "./DateRangeSheet";
