export * from "./criteria";
export * from "./doctors";
export * from "./map";
