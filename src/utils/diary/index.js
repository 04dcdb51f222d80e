export * from "./calendar";
export * from "./entries";
export * from "./forms";
export * from "./recurrence";
export * from "./slots";
