export * from "./InvitationList";
export * from "./MemberActions";
export * from "./MemberList";
export * from "./MemberReviewButtons";
export * from "./MemberTotals";
