export { ChangeEmailSheet } from "./ChangeEmailSheet";
export { ChangePasswordSheet } from "./ChangePasswordSheet";
export { PasswordCheckSheet } from "./PasswordCheckSheet";
export { SignInCodeSheet } from "./SignInCodeSheet";
export { ThemeSheet } from "./ThemeSheet";
