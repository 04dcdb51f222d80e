export { SearchTimeSheet } from "./SearchTimeSheet";
