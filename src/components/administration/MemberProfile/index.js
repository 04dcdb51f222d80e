export * from "./MemberProfile";
