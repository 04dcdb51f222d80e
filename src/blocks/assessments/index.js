export * from "./AssessmentDetail";
export * from "./AssessmentList";
export * from "./AssessmentPrefetcher";
export * from "./TeamAssessmentList";
