export { PasswordCheckSheet } from "./PasswordCheckSheet";
