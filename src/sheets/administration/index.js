export * from "./AddMemberSheet";
export * from "./CloseAccountSheet";
export * from "./MemberConfirmSheet";
export * from "./MemberReasonSheet";
export * from "./VerifyMemberSheet";
