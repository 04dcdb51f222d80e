export { FormMenuButton } from "./FormMenuButton";
