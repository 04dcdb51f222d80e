export { FormChecks } from "./FormChecks";
