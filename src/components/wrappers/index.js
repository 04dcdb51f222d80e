export * from "./GestureRoot";
export * from "./Keyboard";
export * from "./PaneFrame";
export * from "./Screen";
