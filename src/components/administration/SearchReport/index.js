export * from "./SearchReport";
