export * from "./MemberActions";
