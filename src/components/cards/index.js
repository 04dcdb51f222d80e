export * from "./Card";
export * from "./DetailRow";
export * from "./ListCard";
export * from "./ListRow";
export * from "./StatCard";
