export * from "./claims";
export * from "./organisations";
