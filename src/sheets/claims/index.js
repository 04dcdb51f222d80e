export * from "./ApproveClaimsSheet";
export * from "./InboxFiltersSheet";
export * from "./MarkClaimsPaidSheet";
export * from "./PayerTotalsSheet";
export * from "./RatesSheet";
export * from "./ReceiptSheet";
export * from "./RejectClaimSheet";
export * from "./SubmitClaimSheet";
