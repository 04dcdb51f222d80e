export * from "./downloads";
export * from "./exportFile";
export * from "./pickFiles";
export * from "./storedFiles";
