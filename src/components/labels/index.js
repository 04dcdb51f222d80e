export * from "./Badge";
export * from "./CountBadge";
export * from "./IconText";
