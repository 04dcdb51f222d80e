export * from "./claims";
export * from "./downloads";
export * from "./organisations";
