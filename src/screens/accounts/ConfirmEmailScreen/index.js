export { ConfirmEmailScreen } from "./ConfirmEmailScreen";
