export * from "./VerifyMemberSheet";
