export * from "./AuditTrailScreen";
