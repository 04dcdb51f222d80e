export * from "./Column";
export * from "./Divider";
export * from "./Row";
export * from "./SplitView";
