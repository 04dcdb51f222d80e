export * from "./MemberBadges";
