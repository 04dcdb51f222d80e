export * from "./assessmentMutations";
export * from "./assessmentQueries";
