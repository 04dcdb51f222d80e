export * from "./Avatar";
export * from "./Icon";
export * from "./IconCircle";
export * from "./Logo";
