export { NewFormButton } from "./NewFormButton";
