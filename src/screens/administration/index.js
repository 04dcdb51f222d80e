export * from "./MemberScreen";
export * from "./MembersScreen";
export * from "./PrivacyScreen";
