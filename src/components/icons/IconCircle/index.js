export { IconCircle } from "./IconCircle";
