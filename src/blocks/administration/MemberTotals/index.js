export * from "./MemberTotals";
