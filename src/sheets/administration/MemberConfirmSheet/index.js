export * from "./MemberConfirmSheet";
