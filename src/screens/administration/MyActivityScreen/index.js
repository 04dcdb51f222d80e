export * from "./MyActivityScreen";
