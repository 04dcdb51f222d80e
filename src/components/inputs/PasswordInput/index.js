export { PasswordInput } from "./PasswordInput";
