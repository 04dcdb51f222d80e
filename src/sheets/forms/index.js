export * from "./FormMenuSheet";
export * from "./FormPreviewSheet";
export * from "./NewFormSheet";
export * from "./ShareFormSheet";
export * from "./SignFormSheet";
