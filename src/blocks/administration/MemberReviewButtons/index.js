export * from "./MemberReviewButtons";
