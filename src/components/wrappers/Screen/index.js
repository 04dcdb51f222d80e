export { Screen } from "./Screen";
export { ScreenSlotsContext } from "./ScreenSlotsContext";
