export * from "./answers";
export * from "./signatures";
