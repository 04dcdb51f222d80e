export * from "./profileValues";
export * from "./schemas";
