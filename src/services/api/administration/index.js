export * from "./auditEntries";
export * from "./invitations";
export * from "./members";
export * from "./reports";
