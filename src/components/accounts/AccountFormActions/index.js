export { AccountFormActions } from "./AccountFormActions";
