export * from "./MemberIdentity";
