export * from "./useAuditEntries";
export * from "./useMembers";
export * from "./useReports";
export * from "./useRowSelection";
export * from "./useTableColumns";
