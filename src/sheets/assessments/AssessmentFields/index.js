export * from "./AssessmentFields";
