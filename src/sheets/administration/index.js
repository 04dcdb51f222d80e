export * from "./AddMemberSheet";
export * from "./AuditCategorySheet";
export * from "./CloseAccountSheet";
export * from "./DateRangeSheet";
export * from "./MemberConfirmSheet";
export * from "./MemberReasonSheet";
export * from "./VerifyMemberSheet";
