export { AssessmentFormsRow } from "./AssessmentFormsRow";
