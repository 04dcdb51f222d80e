export { SignInCodeSheet } from "./SignInCodeSheet";
