export { PrintedForm } from "./PrintedForm";
