export * from "./assessmentMutations";
export * from "./assessmentQueries";
export * from "./useAssessmentUpdateForm";
