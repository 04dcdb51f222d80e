export { DetailRow } from "./DetailRow";
