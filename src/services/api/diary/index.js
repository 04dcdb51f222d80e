export * from "./liveLocation";
export * from "./slots";
