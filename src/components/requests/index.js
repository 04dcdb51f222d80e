export * from "./BookingStateBadge";
export * from "./BookingSummaryCard";
export * from "./RequestSummary";
