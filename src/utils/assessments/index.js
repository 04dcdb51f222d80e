export * from "./assessments";
export * from "./deadlines";
export * from "./formValues";
export * from "./schemas";
