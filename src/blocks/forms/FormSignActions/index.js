export { FormSignActions } from "./FormSignActions";
