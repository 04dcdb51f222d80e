export { FormScreen } from "./FormScreen";
