export * from "./MembersScreen";
