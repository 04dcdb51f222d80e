export * from "./application";
export * from "./authentication";
export * from "./credentials";
export * from "./devices";
export * from "./profile";
export * from "./secondFactor";
