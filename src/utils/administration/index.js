export * from "./auditEntries";
export * from "./dateRanges";
export * from "./members";
export * from "./reports";
