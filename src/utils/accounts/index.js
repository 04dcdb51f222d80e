export * from "./focus";
export * from "./links";
export * from "./profileValues";
export * from "./schemas";
