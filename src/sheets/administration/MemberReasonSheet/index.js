export * from "./MemberReasonSheet";
