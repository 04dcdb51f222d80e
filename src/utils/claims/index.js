export * from "./claimSchemas";
export * from "./inbox";
export * from "./labels";
export * from "./pricing";
export * from "./receipts";
export * from "./statuses";
