export * from "./AuditCategoryIcon";
