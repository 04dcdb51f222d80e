export { Select } from "./Select";
