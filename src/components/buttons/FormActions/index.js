export { FormActions } from "./FormActions";
