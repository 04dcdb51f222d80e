export * from "./postcodeQueries";
