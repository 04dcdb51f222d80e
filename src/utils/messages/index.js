export * from "./conversations";
