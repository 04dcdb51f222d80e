export * from "./OrganisationAssessmentList";
