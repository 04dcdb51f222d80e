export { NewFormSheet } from "./NewFormSheet";
