export * from "./ClaimAmounts";
export * from "./ClaimBadges";
export * from "./ClaimHistory";
export * from "./ClaimStatusBadge";
export * from "./RateList";
