export * from "./OrganisationAssessmentsScreen";
