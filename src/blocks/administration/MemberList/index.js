export * from "./MemberList";
