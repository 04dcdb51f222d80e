export { SignFormSheet } from "./SignFormSheet";
