export * from "./Column";
export * from "./Divider";
export * from "./ListDetailView";
export * from "./Row";
export * from "./SplitView";
