export * from "./AddMemberSheet";
