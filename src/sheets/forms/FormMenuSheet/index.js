export { FormMenuSheet } from "./FormMenuSheet";
