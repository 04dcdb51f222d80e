export { RelatedForms } from "./RelatedForms";
