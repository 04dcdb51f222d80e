export * from "./AssessmentBookingRow";
export * from "./AssessmentStatusBadge";
export * from "./AssessmentSummaryCard";
export * from "./DeadlineCard";
export * from "./MeetingDetailsText";
