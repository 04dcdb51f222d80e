export { ShareFormSheet } from "./ShareFormSheet";
