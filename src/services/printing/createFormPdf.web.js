// A browser cannot print to a file, so the website takes the record copy.
export { getFormPdf as createFormPdf } from "../api/forms";
