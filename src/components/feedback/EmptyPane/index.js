export * from "./EmptyPane";
