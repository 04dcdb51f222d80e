export { ChangePasswordSheet } from "./ChangePasswordSheet";
