export * from "./ConfirmSheet";
export * from "./DiscardGuard";
export * from "./Sheet";
export * from "./ValidatedFormSheet";
