export { AssessmentFormSheet } from "./AssessmentFormSheet";
