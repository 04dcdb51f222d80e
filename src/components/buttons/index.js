export * from "./Button";
export * from "./CallButton";
export * from "./Chip";
export * from "./FormActions";
export * from "./IconButton";
export * from "./Touchable";
