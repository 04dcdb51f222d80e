export { GestureRoot } from "./GestureRoot";
