export { ChangeEmailSheet } from "./ChangeEmailSheet";
