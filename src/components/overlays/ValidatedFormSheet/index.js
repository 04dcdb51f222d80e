export { ValidatedFormSheet } from "./ValidatedFormSheet";
