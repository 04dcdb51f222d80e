export { FormSaveStatus } from "./FormSaveStatus";
