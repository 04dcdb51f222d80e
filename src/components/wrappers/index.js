export * from "./GestureRoot";
export * from "./Keyboard";
export * from "./Screen";
