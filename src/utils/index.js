export * from "./errors";
export * from "./fieldSchemas";
export * from "./haptics";
export * from "./money";
export * from "./pages";
export * from "./people";
export * from "./text";
export * from "./time";

export * from "./accounts";
export * from "./administration";
export * from "./assessments";
export * from "./claims";
export * from "./diary";
export * from "./forms";
export * from "./messages";
export * from "./requests";
export * from "./search";
