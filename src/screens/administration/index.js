export * from "./AuditTrailScreen";
export * from "./HistoryScreen";
export * from "./MemberScreen";
export * from "./MembersScreen";
export * from "./MyActivityScreen";
export * from "./OrganisationAssessmentsScreen";
export * from "./PrivacyScreen";
export * from "./ReportsScreen";
