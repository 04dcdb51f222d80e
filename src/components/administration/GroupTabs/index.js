export * from "./GroupTabs";
