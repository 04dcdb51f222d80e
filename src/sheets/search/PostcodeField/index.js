export { PostcodeField, PostcodeInput } from "./PostcodeField";
