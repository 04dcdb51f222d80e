export { AssessmentMenuSheet } from "./AssessmentMenuSheet";
