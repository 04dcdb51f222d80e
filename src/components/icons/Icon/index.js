export { Icon } from "./Icon";
