export { FormList } from "./FormList";
