export { OptionRow } from "./OptionRow";
