export * from "./PostcodeField";
export * from "./SearchFiltersSheet";
export * from "./SearchRadiusSheet";
export * from "./SearchTimeSheet";
