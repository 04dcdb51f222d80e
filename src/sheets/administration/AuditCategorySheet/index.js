export * from "./AuditCategorySheet";
