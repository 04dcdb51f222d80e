export * from "./AssessmentBookingRow";
export * from "./AssessmentFormSheet";
export * from "./AssessmentPaneFrame";
export * from "./AssessmentPanes";
export * from "./AssessmentStatusBadge";
export * from "./AssessmentSummaryCard";
export * from "./DeadlineCard";
export * from "./MeetingDetailsText";
