export * from "./MemberBadges";
export * from "./MemberIdentity";
export * from "./MemberProfile";
export * from "./SearchableScreen";
