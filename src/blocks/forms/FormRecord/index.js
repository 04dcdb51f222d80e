export { FormRecord } from "./FormRecord";
