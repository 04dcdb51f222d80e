export { FieldFrame } from "./FieldFrame";
