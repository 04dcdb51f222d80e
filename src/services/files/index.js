export * from "./exportFile";
export * from "./pickFiles";
export * from "./storedFiles";
