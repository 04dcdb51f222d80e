export * from "./useAuditEntries";
export * from "./useMembers";
export * from "./useReports";
export * from "./useRowSelection";
