export { FormSigners } from "./FormSigners";
