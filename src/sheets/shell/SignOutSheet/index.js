export { SignOutSheet } from "./SignOutSheet";
