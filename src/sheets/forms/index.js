export * from "./FormMenuSheet";
export * from "./NewFormSheet";
export * from "./ShareFormSheet";
export * from "./SignFormSheet";
