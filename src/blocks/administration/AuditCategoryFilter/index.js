export * from "./AuditCategoryFilter";
