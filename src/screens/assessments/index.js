export * from "./AssessmentScreen";
export * from "./AssessmentsScreen";
