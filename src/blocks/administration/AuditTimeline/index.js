export * from "./AuditTimeline";
