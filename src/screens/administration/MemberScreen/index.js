export * from "./MemberScreen";
