export * from "./formMutations";
export * from "./formQueries";
export * from "./useFormAnswers";
