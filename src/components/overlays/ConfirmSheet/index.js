export { ConfirmSheet } from "./ConfirmSheet";
