export * from "./SearchableScreen";
