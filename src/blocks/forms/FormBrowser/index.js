export { FormBrowser } from "./FormBrowser";
