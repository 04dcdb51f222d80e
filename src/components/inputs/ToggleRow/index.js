export { ToggleRow } from "./ToggleRow";
