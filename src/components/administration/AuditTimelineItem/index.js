export * from "./AuditTimelineItem";
