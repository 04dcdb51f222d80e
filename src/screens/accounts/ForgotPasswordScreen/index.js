export { ForgotPasswordScreen } from "./ForgotPasswordScreen";
