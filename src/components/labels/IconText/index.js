export { IconText } from "./IconText";
