export * from "./AppText";
export * from "./SectionHeader";
